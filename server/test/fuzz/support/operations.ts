import fc from 'fast-check';
import openApiDocument from '../../../openapi.generated.json';
import type { PopulatedAccount } from '../../support/populated-account';
import { TEST_TODAY } from '../../support/test-server';
import { generateValue, type KnownValues } from './schema-values';

export interface Operation {
  name: string;
  method: string;
  path: string;
  parameters: { name: string; in: string; required: boolean; schema: object }[];
  jsonSchema?: object;
  fileFieldName?: string;
}

export interface RequestValues {
  pathValues: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: unknown;
}

const ID_TABLE_BY_RESOURCE: Record<string, string> = {
  'alert-rules': 'alert_rules',
  imports: 'import_jobs',
  media: 'uploads',
  vault: 'vault_items',
};

// The only route that the OpenAPI document omits.
const IMAGE_OPERATION: Operation = {
  name: 'GET /images/{fileName}',
  method: 'GET',
  path: '/images/{fileName}',
  parameters: [
    {
      name: 'fileName',
      in: 'path',
      required: true,
      schema: { type: 'string' },
    },
  ],
};

// CI keeps the document equal to the server's routes.
const DOCUMENTED_OPERATIONS: Operation[] = Object.entries<any>(
  openApiDocument.paths,
).flatMap(([path, operations]) =>
  Object.entries<any>(operations).map(
    ([method, { parameters = [], requestBody }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      parameters,
      jsonSchema: requestBody?.content['application/json']?.schema,
      fileFieldName:
        requestBody?.content['multipart/form-data']?.schema.required[0],
    }),
  ),
);

export const OPERATIONS = [...DOCUMENTED_OPERATIONS, IMAGE_OPERATION];

/** Lists the account's ids in the table that the first segment of `path` names, or else its card. */
function listResourceIds(path: string, account: PopulatedAccount) {
  const resource = path.split('/')[1];
  const table = ID_TABLE_BY_RESOURCE[resource] ?? resource;
  const ids = account.rows
    .filter(row => row.table === table)
    .map(row => JSON.parse(row.json).id);
  return ids.length > 0 ? ids : [account.refId];
}

function listKnownValues(account: PopulatedAccount): KnownValues {
  const { id: postId, itemId, imageUrl } = account.post;
  return {
    email: [account.email],
    providerId: ['local'],
    callbackUrl: ['foilworth://sign-in?provider=local&code=unknown'],
    timezone: ['Pacific/Kiritimati', 'Europe/Berlin'],
    refId: [account.refId],
    finish: ['normal'],
    tier: ['raw_NM', 'PSA_10'],
    quantity: [1, 2],
    acquiredAt: [TEST_TODAY, '2020-02-29'],
    disposedAt: [TEST_TODAY],
    itemId: [itemId],
    vaultItemId: [itemId],
    targetId: [itemId],
    postId: [postId],
    imageUrl: [imageUrl],
    avatarUrl: [imageUrl],
  };
}

function createParameterSchema({ parameters }: Operation, location: string) {
  const matches = parameters.filter(parameter => parameter.in === location);
  return {
    type: 'object',
    properties: Object.fromEntries(
      matches.map(({ name, schema }) => [name, schema]),
    ),
    required: matches
      .filter(({ required }) => required)
      .map(({ name }) => name),
  };
}

/** Generates requests that the schemas of `operation` allow. Most name rows of `account`. */
export function generateRequestValues(
  operation: Operation,
  account: PopulatedAccount,
  extraValues: KnownValues,
): fc.Arbitrary<RequestValues> {
  const knownValues = { ...listKnownValues(account), ...extraValues };
  return fc.record({
    pathValues: generateValue(createParameterSchema(operation, 'path'), {
      ...knownValues,
      id: listResourceIds(operation.path, account),
    }),
    query: generateValue(
      createParameterSchema(operation, 'query'),
      knownValues,
    ),
    body: operation.jsonSchema
      ? generateValue(operation.jsonSchema, knownValues)
      : fc.constant(undefined),
  });
}
