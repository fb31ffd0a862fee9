export function RollbackScreen(): null {
  return null;
}
