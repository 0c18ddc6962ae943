import type { OpenAPIObject } from '@nestjs/swagger';

const RULE_KEYWORDS = [
  'minimum',
  'maximum',
  'minLength',
  'maxLength',
  'maxItems',
  'pattern',
  'enum',
];

interface JsonSchema {
  $ref?: string;
  anyOf?: JsonSchema[];
  format?: string;
  properties?: Record<string, JsonSchema>;
}

type FieldRule = Record<string, unknown>;

/** Returns the constraints of each JSON request body, by schema name and field name. */
export function extractFieldRules(
  document: OpenAPIObject,
): Record<string, Record<string, FieldRule>> {
  const schemas = document.components?.schemas as Record<string, JsonSchema>;
  const getSchemaName = (reference: string): string =>
    reference.replace('#/components/schemas/', '');

  function extractRule(schema: JsonSchema): FieldRule {
    // A nullable field is `anyOf: [schema, null]`.
    const innerSchema = schema.$ref
      ? schemas[getSchemaName(schema.$ref)]
      : schema.anyOf?.[0];
    // Ids and dates have a `format`. They are picked, not typed, so their patterns are left out.
    const entries = Object.entries(schema).filter(
      ([keyword]) =>
        keyword.startsWith('x-') ||
        (RULE_KEYWORDS.includes(keyword) && !schema.format),
    );
    return {
      ...(innerSchema && extractRule(innerSchema)),
      ...Object.fromEntries(entries),
    };
  }

  function extractSchemaRules(schemaName: string): Record<string, FieldRule> {
    const entries = Object.entries(schemas[schemaName].properties ?? {})
      .map(([fieldName, schema]) => [fieldName, extractRule(schema)] as const)
      .filter(([, rule]) => Object.keys(rule).length > 0);
    return Object.fromEntries(entries);
  }

  const bodySchemaNames = Object.values(document.paths)
    .flatMap(pathItem => Object.values(pathItem))
    .flatMap(
      operation =>
        operation.requestBody?.content['application/json']?.schema.$ref ?? [],
    )
    .map(getSchemaName);
  return Object.fromEntries(
    bodySchemaNames.sort().map(name => [name, extractSchemaRules(name)]),
  );
}
