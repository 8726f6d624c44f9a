import { readFileSync } from 'node:fs';

import { ENUM_FALLBACKS } from './enumFallbacks';
import { replaceUnknownEnumValues } from './enums';
import * as generatedEnums from './generated/api.schemas';

interface JsonSchema {
  $ref?: string;
  additionalProperties?: JsonSchema;
  anyOf?: JsonSchema[];
  enum?: string[];
  items?: JsonSchema;
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
}

interface OpenApiDocument {
  paths: Record<string, Record<string, { responses: Record<string, OpenApiResponse> }>>;
  components: { schemas: Record<string, JsonSchema> };
}

interface OpenApiResponse {
  content?: Record<string, { schema?: JsonSchema }>;
}

const UNKNOWN_VALUE = 'added_by_a_newer_server';
const DOCUMENT: OpenApiDocument = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

/** Builds an instance of `schema` in which every enum has UNKNOWN_VALUE. */
function buildBody(schema: JsonSchema = {}, ancestors: string[] = []): unknown {
  const { $ref, additionalProperties, items, properties } = schema;
  const variants = schema.anyOf ?? schema.oneOf;
  if ($ref) {
    const target = DOCUMENT.components.schemas[$ref.replace('#/components/schemas/', '')];
    return ancestors.includes($ref) ? null : buildBody(target, [...ancestors, $ref]);
  }
  if (variants) {
    const bodies = variants.map((variant) => buildBody(variant, ancestors)).filter(Boolean);
    return bodies.length > 1 ? bodies : bodies[0];
  }
  if (items) {
    return [buildBody(items, ancestors)];
  }
  const fields = properties ?? (additionalProperties && { key: additionalProperties });
  if (fields) {
    return Object.fromEntries(
      Object.entries(fields).map(([name, field]) => [name, buildBody(field, ancestors)]),
    );
  }
  return schema.enum ? UNKNOWN_VALUE : null;
}

const RESPONSES = Object.entries(DOCUMENT.paths)
  .flatMap(([path, operations]) =>
    Object.entries(operations).flatMap(([method, { responses }]) =>
      Object.entries(responses)
        .filter(([status]) => status.startsWith('2'))
        .map(([, { content }]) => ({
          route: `${method.toUpperCase()} ${path.replace(/\{\w+\}/g, 'id-1')}`,
          body: buildBody(content?.['application/json']?.schema),
        })),
    ),
  )
  .filter(({ body }) => JSON.stringify(body)?.includes(UNKNOWN_VALUE));

// A failure means an enum without a name, such as a Literal, or one inside a dict or a union.
test.each(RESPONSES)('$route lets no unknown enum value through', ({ route, body }) => {
  expect(JSON.stringify(replaceUnknownEnumValues(route, body))).not.toContain(UNKNOWN_VALUE);
});

test.each(Object.entries(ENUM_FALLBACKS))('the type of %s includes %s', (name, fallback) => {
  const enums: Record<string, object | undefined> = generatedEnums;

  expect(Object.values(enums[`Received${name}`] ?? enums[name] ?? {})).toContain(fallback);
});

test('known values and free text are kept', () => {
  const outage = { kind: 'gas', status: 'ended', description: UNKNOWN_VALUE };

  expect(replaceUnknownEnumValues('GET /outages/id-1', outage)).toEqual(outage);
});

test('an unknown value is dropped from a list of enum values', () => {
  const request = { allowedStatuses: ['closed', UNKNOWN_VALUE] };

  expect(replaceUnknownEnumValues('GET /requests/id-1', request)).toEqual({
    allowedStatuses: ['closed'],
  });
});
