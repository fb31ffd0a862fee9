export function ServerEditorScreen(): null {
  return null;
}
