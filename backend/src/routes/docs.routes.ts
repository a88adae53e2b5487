import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {
  API_ROOT,
  contracts,
  fileOutput,
  noOutput,
  pathParameters,
  type Contract,
} from '@dormer/domain';
import { Router } from 'express';
import swagger from 'swagger-ui-express';
import * as z from 'zod';

const binary = {
  'application/octet-stream': { schema: { type: 'string', format: 'binary' } },
} as const;
const asJson = (schema: z.ZodType) => ({ 'application/json': { schema } });

const refusal = z.object({
  success: z.literal(false),
  error: z.object({ code: z.string(), message: z.string(), details: z.looseObject({}).optional() }),
});

function requestOf({ method, path, input, rawBody }: Contract): RouteConfig['request'] {
  const inPath = pathParameters(path);
  const part = (isPath: boolean) =>
    z.object(
      Object.fromEntries(
        Object.entries(input.shape).filter(([name]) => inPath.includes(name) === isPath),
      ),
    );
  const [params, rest] = [part(true), part(false)];

  if (method === 'GET') return { params, query: rest };
  if (rawBody)
    return { params, headers: z.object({ 'Upload-Offset': z.int() }), body: { content: binary } };
  return Object.keys(rest.shape).length ? { params, body: { content: asJson(rest) } } : { params };
}

function operationOf(name: string, contract: Contract): RouteConfig {
  const { method, path, summary, access, output } = contract;
  const isOpen = access === 'anyone' || access === 'visitor' || access === 'link';
  const data = output === noOutput ? z.null() : output;
  return {
    operationId: name,
    method: method.toLowerCase() as RouteConfig['method'],
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description: `Who may call: ${[access].flat().join(', ')}.`,
    tags: path.split('/').slice(1, 2),
    security: isOpen ? [] : [{ bearer: [] }],
    request: requestOf(contract),
    responses: {
      200: {
        description: 'Done',
        content:
          output === fileOutput ? binary : asJson(z.object({ success: z.literal(true), data })),
      },
      default: { description: 'Refused', content: asJson(refusal) },
    },
  };
}

function describeApi() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const [name, contract] of Object.entries(contracts))
    registry.registerPath(operationOf(name, contract));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Dormer API', version: '1' },
    servers: [{ url: API_ROOT }],
  });
}

export function docsRouter() {
  let document: object | undefined;
  const page = swagger.setup(undefined, {
    customSiteTitle: 'Dormer API',
    // By default the page would send the document's address to Swagger's own validator.
    swaggerOptions: { url: `${API_ROOT}/openapi.json`, validatorUrl: null },
  });
  return Router()
    .get('/openapi.json', (_req, res) => void res.json((document ??= describeApi())))
    .use('/docs', swagger.serve, page);
}
