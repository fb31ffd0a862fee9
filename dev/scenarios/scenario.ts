import type { Services } from '@/services/create-services';
import { selectActiveServer } from '@/store/selectors';

import type { FakeCoolify } from '../fake-coolify/fake-coolify';
import type { BrowserAdapters } from '../stand-ins/browser-adapters';

export interface ScenarioContext {
  fake: FakeCoolify;
  adapters: BrowserAdapters;
  services: Services;
}

/** Puts the fake server and the app into one state before the first render. */
export type Scenario = (context: ScenarioContext) => Promise<unknown> | void;

export const LONG_APP_NAME = 'acme-corp/customer-portal:feature/new-checkout-k8w4c0s2g6o1';

/** Saves the fake server without waiting for its first poll. */
export function saveServer(
  { fake, services }: ScenarioContext,
  name = 'Production',
): Promise<string> {
  const credentials = { origin: fake.baseUrl, token: fake.token, extraHeaders: [] };
  return services.servers.saveServer({ name, credentials });
}

export async function connectServer(context: ScenarioContext, name?: string): Promise<string> {
  const serverId = await saveServer(context, name);
  await context.services.polling.waitUntilIdle();
  return serverId;
}

export function connectSampleServer(context: ScenarioContext): Promise<string> {
  context.fake.loadSampleData();
  return connectServer(context);
}

function getActiveServerId({ services }: ScenarioContext): string {
  const server = selectActiveServer(services.store.getState());
  if (!server) throw new Error('The scenario must save a server before it opens a resource');
  return server.id;
}

export function openResource(context: ScenarioContext, name: string): void {
  context.services.links.openLink({
    screen: 'resource',
    serverId: getActiveServerId(context),
    resourceUuid: context.fake.getResource(name).uuid,
  });
}

/** Opens the log of `deploymentUuid`, or else of the app's newest deployment. */
export function openLog(context: ScenarioContext, name: string, deploymentUuid?: string): void {
  const [newest] = context.fake.listDeployments(name);
  if (!newest) throw new Error(`The app ${name} has no deployment`);
  context.services.links.openLink({
    screen: 'deploymentLog',
    serverId: getActiveServerId(context),
    resourceUuid: newest.appUuid,
    deploymentUuid: deploymentUuid ?? newest.uuid,
  });
}
