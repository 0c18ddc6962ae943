import fc from 'fast-check';
import openApiDocument from '../../../openapi.generated.json';

/** Values that name stored rows, or that pass a rule which no schema states, by field name. */
export type KnownValues = Record<string, unknown[]>;

const MAX_ARRAY_LENGTH = 3;

function generateNumber({ minimum = 0, maximum = 10 }: any) {
  return fc.oneof(
    fc.constantFrom(minimum, maximum),
    fc.integer({
      min: Math.ceil(minimum),
      max: Math.min(maximum, Math.ceil(minimum) + 10),
    }),
  );
}

function generateString({ format, pattern, minLength, maxLength }: any) {
  if (format === 'uuid') {
    return fc.uuid();
  }
  return pattern
    ? fc.stringMatching(new RegExp(pattern))
    : fc.string({ unit: 'binary', minLength, maxLength });
}

function generateObject(
  { properties = {}, required = [] }: any,
  knownValues: KnownValues,
) {
  const optionalNames = Object.keys(properties).filter(
    name => !required.includes(name),
  );
  // With many optional fields, nearly every request would break a rule that spans two of them.
  return fc
    .subarray(optionalNames, { maxLength: Math.min(3, optionalNames.length) })
    .chain(chosenNames =>
      fc.record(
        Object.fromEntries(
          [...required, ...chosenNames].map(name => [
            name,
            generateField(name, properties[name], knownValues),
          ]),
        ),
      ),
    );
}

function generateField(name: string, schema: object, knownValues: KnownValues) {
  const schemaValue = generateValue(schema, knownValues);
  return name in knownValues
    ? fc.oneof(
        { arbitrary: fc.constantFrom(...knownValues[name]), weight: 9 },
        { arbitrary: schemaValue, weight: 1 },
      )
    : schemaValue;
}

/** Generates values that `schema`, a part of the OpenAPI document, allows. */
export function generateValue(
  schema: any,
  knownValues: KnownValues,
): fc.Arbitrary<any> {
  if (schema.$ref) {
    const schemasByName: Record<string, object> =
      openApiDocument.components.schemas;
    return generateValue(
      schemasByName[schema.$ref.split('/').pop()],
      knownValues,
    );
  }
  if (schema.anyOf) {
    return fc.oneof(
      ...schema.anyOf.map((option: object) =>
        generateValue(option, knownValues),
      ),
    );
  }
  if (schema.enum) {
    return fc.constantFrom(...schema.enum);
  }
  switch (schema.type) {
    case 'object':
      return generateObject(schema, knownValues);
    case 'array':
      return fc.array(generateValue(schema.items, knownValues), {
        minLength: schema.minItems,
        maxLength: MAX_ARRAY_LENGTH,
      });
    case 'string':
      return generateString(schema);
    case 'integer':
    case 'number':
      return generateNumber(schema);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      throw new Error(`No generator for schema ${JSON.stringify(schema)}.`);
  }
}
