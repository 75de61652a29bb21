import { z } from 'zod';

export const TOPICS = [
  'company',
  'users',
  'clients',
  'contracts',
  'sites',
  'services',
  'skills',
  'templates',
  'absences',
  'interventions',
  'reports',
  'billing',
  'plans',
  'rollouts',
] as const;
export type Topic = (typeof TOPICS)[number];

/** The WebSocket's path below `API_PREFIX`. */
export const LIVE_PATH = '/live';

/** The close code for a missing, expired or revoked session. */
export const LIVE_UNAUTHENTICATED = 4401;

/** The client's first message. The token stays out of the address, which proxies log. */
export const liveGreeting = z.object({ token: z.string().max(200) });

/** A hint to refetch, never the data itself. `ready` is repeated as a heartbeat. */
export const liveMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('changed'), topics: z.array(z.enum(TOPICS)) }),
]);
export type LiveMessage = z.output<typeof liveMessage>;

export const LIVE_HEARTBEAT_MS = 25_000;
