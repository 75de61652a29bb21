import { API_PREFIX, endpoints, errorCatalogue, errorReply, type Endpoint } from '@roundbook/contract';
import { z } from 'zod';

// OpenAPI 3.1 describes values in JSON Schema, which zod writes itself.
function schemaOf(schema: z.ZodType, io: 'input' | 'output'): z.core.JSONSchema.BaseSchema {
  return { ...z.toJSONSchema(schema, { io, unrepresentable: 'any' }), $schema: undefined };
}

function json(schema: object): object {
  return { 'application/json': { schema } };
}

function parametersOf(place: 'path' | 'query', shape: z.ZodObject | undefined): object[] {
  const { properties = {}, required = [] } = shape ? schemaOf(shape, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function requestBodyOf({ body, upload }: Endpoint): object | undefined {
  if (upload)
    return {
      required: true,
      description: `A file of at most ${upload.maxBytes} bytes`,
      content: { 'application/octet-stream': {} },
    };
  return body && { required: true, content: json(schemaOf(body, 'input')) };
}

function successOf({ response, download }: Endpoint): object {
  if (response) return { 200: { description: 'Done', content: json(schemaOf(response, 'output')) } };
  if (download) return { 200: { description: 'The file', content: { [download]: {} } } };
  return { 204: { description: 'Done' } };
}

function operationOf(name: string, endpoint: Endpoint): object {
  const { roles } = endpoint;
  return {
    operationId: name,
    summary: endpoint.summary,
    tags: [endpoint.path.split('/')[1]],
    ...(roles === 'public' ? { security: [] } : { description: `Roles: ${roles.join(', ')}.` }),
    parameters: [...parametersOf('path', endpoint.params), ...parametersOf('query', endpoint.query)],
    requestBody: requestBodyOf(endpoint),
    responses: { ...successOf(endpoint), default: { $ref: '#/components/responses/Error' } },
  };
}

export function describeApi(): Record<string, unknown> {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    path[endpoint.method.toLowerCase()] = operationOf(name, endpoint);
  }
  const errors = Object.entries(errorCatalogue).map(
    ([code, { status, en }]) => `- \`${code}\` (${status}): ${en}`,
  );
  return {
    openapi: '3.1.0',
    info: { title: 'Roundbook', version: '1' },
    servers: [{ url: API_PREFIX }],
    security: [{ session: [] }],
    paths,
    components: {
      securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: errors.join('\n'), content: json(schemaOf(errorReply, 'output')) } },
    },
  };
}
