import { z } from 'zod';

import { MAX_RESPONSE_BYTES } from '@/constants/limits';

const MAX_LABEL_LENGTH = 256;
const MAX_TEXT_LENGTH = 64 * 1024;

const noPayload = z.undefined();
const label = z.string().min(1).max(MAX_LABEL_LENGTH);
const text = z.string().max(MAX_TEXT_LENGTH);
const logText = z.string().max(MAX_RESPONSE_BYTES);
const httpsUrl = text.startsWith('https://').pipe(z.url());
/** A secret's key becomes a file name. */
const secretKey = label.regex(/^\w[\w.-]*$/);
const fileName = label.regex(/^[^/\\]+$/);
const requestReference = z.strictObject({ requestId: z.uuid() });

/** The payload of each request that the renderer can send to the main process. */
export const REQUEST_SCHEMAS = {
  connect: noPayload,
  hidePopover: noPayload,
  setMenuBarStatus: z.strictObject({
    icon: z.enum(['idle', 'deploying', 'failing', 'outdated']),
    tooltip: text,
  }),
  setMenuLabels: z.record(
    z.enum(['open', 'refresh', 'settings', 'quit', 'cut', 'copy', 'paste', 'selectAll']),
    label,
  ),

  sendHttpRequest: requestReference.extend({
    url: httpsUrl,
    method: z.string().pipe(z.enum(['GET', 'POST'])),
    headers: z.record(label, text),
    body: text.optional(),
  }),
  readHttpBody: requestReference,
  abortHttpRequest: requestReference,

  getSecret: z.strictObject({ key: secretKey }),
  setSecret: z.strictObject({ key: secretKey, value: text }),
  deleteSecret: z.strictObject({ key: secretKey }),

  isSyncAvailable: noPayload,
  getSyncEntries: noPayload,
  setSyncEntry: z.strictObject({ key: label, value: text }),
  removeSyncEntry: z.strictObject({ key: label }),

  showNotification: z.strictObject({
    id: text,
    title: text,
    body: text,
    target: z.strictObject({
      serverId: label,
      resourceUuid: label.nullable(),
      deploymentUuid: label.nullable(),
    }),
  }),
  getNotificationPermission: noPayload,
  requestNotificationPermission: noPayload,
  openNotificationSettings: noPayload,

  copyText: z.strictObject({ text: logText }),
  saveTextFile: z.strictObject({ fileName, text: logText }),
  openExternalUrl: z.strictObject({ url: httpsUrl }),
  setLoginItem: z.strictObject({ isEnabled: z.boolean() }),
};
