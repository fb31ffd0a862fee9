export function InvalidLinkScreen(): null {
  return null;
}
