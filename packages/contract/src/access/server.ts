import { z } from 'zod';
import { endpoint } from '../endpoint';
import { instant } from '../primitives';

export const serverEndpoints = {
  getHealth: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Whether the process is up, its clock, and whether it has road data',
    roles: 'public',
    response: z.object({ status: z.literal('ok'), time: instant, roads: z.boolean() }),
  }),
  getReadiness: endpoint({
    method: 'GET',
    path: '/ready',
    summary: 'Whether the process can reach its database; 503 when it cannot',
    roles: 'public',
    response: z.object({ status: z.literal('ready') }),
  }),
  getOpenApi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This API as an OpenAPI 3.1 document',
    roles: 'public',
    response: z.record(z.string(), z.unknown()),
  }),
};
