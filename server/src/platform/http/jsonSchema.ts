import type { Type } from 'arktype';

export interface JsonSchema {
  type?: string | string[];
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
}

/** `anyOf: [X, null]` as one type, which the serializer writes without validating each value first. */
function foldNullable(_key: string, schema: JsonSchema | null): unknown {
  const others = schema?.anyOf?.filter((branch) => branch.type !== 'null');
  const only = schema?.anyOf?.length === 2 && others?.length === 1 ? others[0] : undefined;
  return typeof only?.type === 'string' ? { ...only, type: [only.type, 'null'] } : schema;
}

/** A rule that JSON Schema cannot state is left out of it. The arktype schema still enforces it. */
export function jsonSchemaOf(schema: Type<object>): JsonSchema {
  const converted = schema.in.toJsonSchema({ dialect: null, fallback: (context) => context.base });
  return JSON.parse(JSON.stringify(converted), foldNullable) as JsonSchema;
}
