export function RuntimeLogScreen(): null {
  return null;
}
