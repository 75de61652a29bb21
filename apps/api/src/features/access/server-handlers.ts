import type { serverEndpoints } from '@roundbook/contract';
import type { Handlers } from '../../platform/http/handlers';
import { describeApi } from './open-api';

let description: Record<string, unknown> | undefined;

export const serverHandlers: Handlers<typeof serverEndpoints> = {
  getHealth: async ({ services }) => ({
    status: 'ok',
    time: services.clock(),
    roads: services.roads.available,
  }),

  async getReadiness({ services }) {
    await services.pool.raw('select 1');
    return { status: 'ready' };
  },

  getOpenApi: async () => (description ??= describeApi()),
};
