import { z } from 'zod';

export const serverSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  /** An https origin without a trailing slash, such as `https://coolify.example.com:8443`. */
  baseUrl: z.string().startsWith('https://'),
  createdAt: z.iso.datetime(),
});
export type Server = z.infer<typeof serverSchema>;

const extraHeaderSchema = z.object({ name: z.string(), value: z.string() });
export type ExtraHeader = z.infer<typeof extraHeaderSchema>;

/** Kept in secure storage only, and sent only to `origin`. */
export const credentialsSchema = z.object({
  origin: z.string(),
  token: z.string(),
  extraHeaders: z.array(extraHeaderSchema),
});
export type Credentials = z.infer<typeof credentialsSchema>;

/** The validated content of the server editor. */
export interface ServerDraft {
  name: string;
  credentials: Credentials;
}
