import { ENUM_FALLBACKS } from './enumFallbacks';
import { ENUM_VALUES, FIELD_SCHEMAS, ROUTE_SCHEMAS } from './generated/responseIndex';

type EnumName = keyof typeof ENUM_VALUES;

const ROUTES = Object.entries(ROUTE_SCHEMAS).map(([route, schemaName]) => ({
  pattern: new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`),
  schemaName,
}));

function isEnumName(schemaName: string): schemaName is EnumName {
  return schemaName in ENUM_VALUES;
}

function isKnownValue(value: unknown, enumName: EnumName): boolean {
  return ENUM_VALUES[enumName].some((knownValue) => knownValue === value);
}

function replaceInValue(value: unknown, schemaName: string): unknown {
  if (Array.isArray(value)) {
    // A list of enum values names options, and the app cannot offer one that it does not know.
    return isEnumName(schemaName)
      ? value.filter((item) => isKnownValue(item, schemaName))
      : value.map((item) => replaceInValue(item, schemaName));
  }
  if (typeof value === 'string' && isEnumName(schemaName)) {
    return isKnownValue(value, schemaName) ? value : ENUM_FALLBACKS[schemaName];
  }
  const fieldSchemas = FIELD_SCHEMAS[schemaName];
  if (!fieldSchemas || typeof value !== 'object' || value === null) {
    return value;
  }
  const record: Record<string, unknown> = { ...value };
  for (const [field, fieldSchemaName] of Object.entries(fieldSchemas)) {
    if (field in record) {
      record[field] = replaceInValue(record[field], fieldSchemaName);
    }
  }
  return record;
}

/** Returns `body`, the response of a `route` such as `GET /posts/1`, with known enum values only. */
export function replaceUnknownEnumValues<Body>(route: string, body: Body): Body {
  const schemaName = ROUTES.find(({ pattern }) => pattern.test(route))?.schemaName;
  return schemaName ? (replaceInValue(body, schemaName) as Body) : body;
}
