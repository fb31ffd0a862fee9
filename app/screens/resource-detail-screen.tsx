export function ResourceDetailScreen(): null {
  return null;
}
