import fc from 'fast-check';
import { inspect } from 'node:util';

import {
  createRecordingClient,
  type Responder,
  SAMPLE_CREDENTIALS,
} from '@/test/support/coolify-responses';
import type { ServerClient } from '@/types/server-client';
import { ServerError } from '@/types/server-error';

const { token, extraHeaders } = SAMPLE_CREDENTIALS;
const SECRETS = [token.slice(token.indexOf('|') + 1), ...extraHeaders.map(({ value }) => value)];
const PARAMETERS = { seed: 1, numRuns: 500 };

const callArbitrary = fc.constantFrom<(client: ServerClient) => Promise<unknown>>(
  (client) => client.getVersion(),
  (client) => client.listResources('service'),
  (client) => client.listHosts(),
  (client) => client.listEnvironments({ uuid: 'p1', name: 'Shop' }),
  (client) => client.listActiveDeployments(),
  (client) => client.countDeployments('a1'),
  (client) => client.getDeployment('d1'),
  (client) => client.getRuntimeLog('a1', 100),
  (client) => client.redeploy('a1', { skipBuildCache: false }),
  (client) => client.restart({ kind: 'application', uuid: 'a1' }),
);
const statusArbitrary = fc.constantFrom(200, 302, 400, 401, 403, 404, 422, 429, 500);
const secretTextArbitrary = fc
  .tuple(
    fc.constantFrom('', 'Missing required permissions: ', 'Unauthorized ', 'x'.repeat(220)),
    fc.constantFrom(token, encodeURIComponent(token), ...SECRETS),
    fc.string(),
  )
  .map((parts) => parts.join(''));

function createEchoingResponders(status: number, text: string): Responder[] {
  return [
    () => Promise.reject(new TypeError(text, { cause: new Error(text) })),
    () => new Response(`{"${text}`, { status }),
    () => Response.json({ message: text }, { status }),
    () => Response.json({ message: 'Invalid', errors: { commit: [text] } }, { status }),
    () => Response.json({ deployments: [{ message: text }] }, { status }),
  ];
}

async function captureError(result: Promise<unknown>): Promise<unknown> {
  return result.then(
    () => null,
    (error) => error,
  );
}

it('puts no secret in an error, whatever the server or the platform echoes', async () => {
  const property = fc.asyncProperty(
    callArbitrary,
    statusArbitrary,
    secretTextArbitrary,
    async (call, status, text) => {
      for (const respond of createEchoingResponders(status, text)) {
        const error = await captureError(call(createRecordingClient(respond).client));
        const dump = inspect(error, { depth: null, showHidden: true });
        // A prefix also finds a secret that was shortened before its redaction.
        for (const secret of SECRETS) expect(dump).not.toContain(secret.slice(0, 12));
      }
    },
  );

  await fc.assert(property, PARAMETERS);
});

it('rejects only with a ServerError, whatever the response is', async () => {
  const property = fc.asyncProperty(
    callArbitrary,
    statusArbitrary,
    fc.oneof(fc.json(), fc.string({ unit: 'binary' })),
    async (call, status, text) => {
      const { client } = createRecordingClient(() => new Response(text, { status }));
      const error = await captureError(call(client));
      return error === null || error instanceof ServerError;
    },
  );

  await fc.assert(property, PARAMETERS);
});
