import { createOpenApiDocument } from '../../src/openapi';
import { RULE_SETTINGS } from './alert-fixture';
import type { PopulatedAccount } from './populated-account';
import { TEST_TODAY, type TestServer, type TestUser } from './test-server';

const PATH_PARAMETER = /{\w+}/g;

export interface Route {
  name: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  queryNames: string[];
  requiredBodyNames: string[];
}

/** Lists every route of the running server's OpenAPI document. */
export function listRoutes(server: TestServer): Route[] {
  const { paths, components } = createOpenApiDocument(server.app) as any;
  return Object.keys(paths).flatMap(path =>
    Object.entries<any>(paths[path]).map(
      ([method, { parameters = [], requestBody }]) => {
        const schemaName = requestBody?.content['application/json']?.schema.$ref
          .split('/')
          .pop();
        return {
          name: `${method.toUpperCase()} ${path}`,
          method: method as Route['method'],
          path,
          queryNames: parameters
            .filter(
              (parameter: any) =>
                parameter.in === 'query' &&
                (parameter.required || parameter.name === 'itemId'),
            )
            .map((parameter: any) => parameter.name),
          requiredBodyNames: components.schemas[schemaName]?.required ?? [],
        };
      },
    ),
  );
}

/** A valid value for each required field, which names the owner's resource where it can. */
function pickFields(names: string[], owner: PopulatedAccount) {
  const valuesByName: Record<string, unknown> = {
    q: owner.handle,
    refId: owner.refId,
    itemId: owner.post.itemId,
    vaultItemId: owner.post.itemId,
    imageUrl: owner.post.imageUrl,
    quantity: 1,
    disposedAt: TEST_TODAY,
    reason: 'spam',
    ...RULE_SETTINGS,
    targetType: 'vault',
    targetId: owner.post.itemId,
  };
  return Object.fromEntries(names.map(name => [name, valuesByName[name]]));
}

/** Calls `route` once with each id that the owner has in any table, and with the owner's handle. */
export async function callRoute(
  api: TestUser['api'],
  route: Route,
  owner: PopulatedAccount,
) {
  const ids = owner.rows.flatMap(row => JSON.parse(row.json).id ?? []);
  const paths = [owner.handle, owner.refId, ...ids].map(id =>
    route.path.replace(PATH_PARAMETER, id),
  );
  const responses = [];
  for (const path of new Set(paths)) {
    const {
      status,
      type,
      text = '',
    } = await api[route.method](path)
      .query(pickFields(route.queryNames, owner))
      .send(
        route.method === 'get'
          ? undefined
          : pickFields(route.requiredBodyNames, owner),
      );
    responses.push({ routeName: route.name, status, type, text });
  }
  return responses;
}

export type RouteResponse = Awaited<ReturnType<typeof callRoute>>[number];
