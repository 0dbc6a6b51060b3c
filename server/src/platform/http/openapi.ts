import type { Endpoint } from '@classroom/contract/endpoint';
import { endpoints } from '@classroom/contract/endpoints';
import { errorStatus } from '@classroom/contract/errors';
import { SESSION_COOKIE } from '../auth/requests';
import { version } from '../version';
import { jsonSchemaOf } from './jsonSchema';

const json = (schema: object): object => ({ 'application/json': { schema } });

function parametersOf(path: string, { params, query }: Endpoint): object[] {
  const declared = params ? jsonSchemaOf(params).properties : undefined;
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name = '']) => ({
    name,
    in: 'path',
    required: true,
    schema: declared?.[name] ?? { type: 'string', format: 'uuid' },
  }));
  const { properties = {}, required = [] } = query ? jsonSchemaOf(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [...inPath, ...inQuery];
}

function operationOf(path: string, endpoint: Endpoint): object {
  const { summary, body, upload, reply, download } = endpoint;
  const accepted = upload
    ? { [endpoint.fromProvider ? 'application/x-www-form-urlencoded' : 'application/octet-stream']: {} }
    : body && json(jsonSchemaOf(body));
  const answered = download ? { [download]: {} } : reply && json(jsonSchemaOf(reply));
  return {
    summary,
    security: endpoint.public ? [] : [{ bearer: [] }, { cookie: [] }],
    parameters: parametersOf(path, endpoint),
    requestBody: accepted && { required: true, content: accepted },
    responses: {
      [answered ? 200 : endpoint.fromProvider ? 303 : 204]: { description: 'Done', content: answered },
      default: { description: 'Refused', content: json({ $ref: '#/components/schemas/Refusal' }) },
    },
  };
}

export function openApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const [method = '', path = ''] = name.split(' ');
    const template = path.replace(/:(\w+)/g, '{$1}');
    paths[template] = { ...paths[template], [method.toLowerCase()]: operationOf(path, endpoint) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Classroom Family Messaging', version },
    paths,
    components: {
      securitySchemes: {
        bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' },
        cookie: {
          type: 'apiKey',
          in: 'cookie',
          name: SESSION_COOKIE,
          description: 'Over HTTPS, its name starts with __Host-',
        },
      },
      schemas: {
        Refusal: {
          type: 'object',
          required: ['error'],
          properties: {
            error: { enum: Object.keys(errorStatus) },
            fields: { type: 'object', description: 'By field: its `problem`, and the `limit` that it passed' },
            limit: { type: 'number' },
            retryAfterSeconds: { type: 'number' },
          },
        },
      },
    },
  };
}
