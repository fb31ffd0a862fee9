import type { Monitor } from './monitor';
import type { Resource } from './resource';
import type { Server } from './server';
import type { ServerProblem } from './server-error';

/** What the system surfaces know about one server. */
export interface ServerState {
  server: Server;
  isDemo: boolean;
  monitor: Monitor;
  resources: Resource[];
  problem: ServerProblem | null;
  pollSeconds: number;
}
