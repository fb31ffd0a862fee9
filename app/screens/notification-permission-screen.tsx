export function NotificationPermissionScreen(): null {
  return null;
}
