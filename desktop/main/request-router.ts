import { z } from 'zod';

import type { ElectronApi, InvokeEvent, WebContents } from './electron-api';
import { RENDERER_ORIGIN } from './renderer-protocol';
import { REQUEST_CHANNEL } from '../ipc/channels';
import { REQUEST_SCHEMAS } from '../ipc/request-schemas';
import type { Payload, RequestName, Result } from '../ipc/types';

export type RequestHandlers = {
  [Name in RequestName]: (payload: Payload<Name>) => Result<Name> | Promise<Result<Name>>;
};

/** The mapped type lets the compiler pair each schema with the handler of the same name. */
const PAYLOAD_SCHEMAS: {
  [Name in RequestName]: { safeParse(payload: unknown): z.ZodSafeParseResult<Payload<Name>> };
} = REQUEST_SCHEMAS;
const requestNameSchema = z.object(REQUEST_SCHEMAS).keyof();
const topFrameSchema = z.object({ origin: z.literal(RENDERER_ORIGIN), parent: z.null() });

function assertSender({ sender, senderFrame }: InvokeEvent, webContents: WebContents): void {
  if (sender !== webContents || !topFrameSchema.safeParse(senderFrame).success) {
    throw new Error(`The sender is not the popover's top frame at ${RENDERER_ORIGIN}.`);
  }
}

function callHandler<Name extends RequestName>(
  handlers: RequestHandlers,
  name: Name,
  payload: unknown,
): unknown {
  const result = PAYLOAD_SCHEMAS[name].safeParse(payload);
  if (result.success) return handlers[name](result.data);
  throw new Error(`Invalid payload for "${name}": ${z.prettifyError(result.error)}`);
}

/** Passes a request to its handler only if its sender, its name and its payload are valid. */
export function routeRequests(
  ipcMain: ElectronApi['ipcMain'],
  webContents: WebContents,
  handlers: RequestHandlers,
): void {
  ipcMain.handle(REQUEST_CHANNEL, async (event, name, payload) => {
    assertSender(event, webContents);
    return callHandler(handlers, requestNameSchema.parse(name), payload);
  });
}
