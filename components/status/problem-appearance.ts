import type { IconName } from '@/components/ui/icon';
import { needsServerEdit } from '@/domain/server-problems';
import type { ServerProblem } from '@/types/server-error';

export function isOffline({ kind }: ServerProblem): boolean {
  return kind === 'network' || kind === 'timeout';
}

export function getProblemIcon(problem: ServerProblem): IconName {
  if (isOffline(problem)) return 'cloud-offline-outline';
  if (problem.kind === 'rateLimited') return 'hourglass-outline';
  return needsServerEdit(problem) ? 'key-outline' : 'warning-outline';
}
