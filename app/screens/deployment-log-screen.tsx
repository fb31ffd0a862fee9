export function DeploymentLogScreen(): null {
  return null;
}
