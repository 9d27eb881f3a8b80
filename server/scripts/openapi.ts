import * as z from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { endpoints, splitRoute, type Endpoint, type Route } from '@daily-play/domain/api/endpoints';
import { date } from '@daily-play/domain/api/fields';
import { ErrorBody } from '@daily-play/domain/api/shapes';

const json = (schema: z.ZodType) => ({ content: { 'application/json': { schema } } });
const localDate = z.object({ 'X-Local-Date': date.describe("Today's date on the device.") });

const operation = ({
  summary,
  access,
  params,
  query,
  body,
  response,
}: Endpoint): ZodOpenApiOperationObject => ({
  summary,
  description: access === 'owner' ? "For the family's owner only." : undefined,
  security: access === 'open' ? [] : [{ accessToken: [] }],
  requestParams: {
    ...(params && { path: params }),
    ...(query && { query }),
    ...(access !== 'open' && { header: localDate }),
  },
  requestBody: body && { required: true, ...json(body) },
  responses: {
    200: { description: 'Done', ...json(response) },
    default: { description: 'Refused', ...json(ErrorBody) },
  },
});

export function openApiText() {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of Object.keys(endpoints) as Route[]) {
    const [method, path] = splitRoute(route);
    Object.assign((paths[path.replace(':id', '{id}')] ??= {}), {
      [method.toLowerCase()]: operation(endpoints[route]),
    });
  }
  const document = createDocument({
    openapi: '3.1.0',
    info: { title: 'Daily Play API', version: '0.1.0' },
    components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    paths,
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
