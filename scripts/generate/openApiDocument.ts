export type JsonObject = Record<string, unknown>;

/** The `x-record` extension, which marks a schema as a synchronised entity. */
export interface RecordOptions {
  entity: string;
  collection: string;
  writeRole: 'admin' | 'editor';
  actions: ('create' | 'update' | 'delete')[];
}

export interface OpenApiDocument extends JsonObject {
  paths: JsonObject;
  components: { schemas: Record<string, JsonObject> };
}

export interface RecordSchema extends RecordOptions {
  schemaName: string;
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

export function createSchemaReference(schemaName: string): JsonObject {
  return { $ref: `#/components/schemas/${schemaName}` };
}

export function listRecordSchemas(document: OpenApiDocument): RecordSchema[] {
  return Object.entries(document.components.schemas)
    .filter(([, schema]) => 'x-record' in schema)
    .map(([schemaName, schema]) => ({ schemaName, ...(schema['x-record'] as RecordOptions) }));
}

/** Merges `source` into `target`. Arrays are concatenated, so each part can extend an enum. */
export function mergeInto(target: JsonObject, source: JsonObject): void {
  for (const [key, value] of Object.entries(source)) {
    const existing = target[key];
    if (isJsonObject(existing) && isJsonObject(value)) {
      mergeInto(existing, value);
    } else if (Array.isArray(existing) && Array.isArray(value)) {
      target[key] = [...new Set<unknown>([...(existing as unknown[]), ...(value as unknown[])])];
    } else if (existing === undefined || existing === value) {
      target[key] = value;
    } else {
      throw new Error(`two OpenAPI parts give different values for "${key}"`);
    }
  }
}
