import { createSchemaReference, type JsonObject, type RecordSchema } from './openApiDocument';

const errorResponse = { $ref: '#/components/responses/Error' };
const idParameter = {
  name: 'id',
  in: 'path',
  required: true,
  schema: { type: 'string', format: 'uuid' },
};

function createJsonContent(schema: JsonObject): JsonObject {
  return { content: { 'application/json': { schema } } };
}

function createOperation(operationId: string, status: number, response: JsonObject): JsonObject {
  return {
    operationId,
    tags: ['records'],
    responses: { [status]: response, default: errorResponse },
  };
}

function createRecordPaths({ schemaName, collection, actions }: RecordSchema): JsonObject {
  const record = createSchemaReference(schemaName);
  const recordResponse = { description: 'The record.', ...createJsonContent(record) };
  const pageResponse = {
    description: 'Records in id order.',
    ...createJsonContent({ type: 'array', items: record }),
  };
  const requestBody = {
    required: true,
    ...createJsonContent(createSchemaReference('RecordFields')),
  };
  const collectionPath: JsonObject = {
    get: {
      ...createOperation(`list${schemaName}Records`, 200, pageResponse),
      parameters: [
        { name: 'after', in: 'query', schema: { type: 'string', format: 'uuid' } },
        { name: 'limit', in: 'query', schema: { type: 'integer', minimum: 1, maximum: 1000 } },
      ],
    },
  };
  const itemPath: JsonObject = {
    parameters: [idParameter],
    get: createOperation(`get${schemaName}`, 200, recordResponse),
  };
  if (actions.includes('create')) {
    collectionPath.post = {
      ...createOperation(`create${schemaName}`, 201, recordResponse),
      requestBody,
    };
  }
  if (actions.includes('update')) {
    itemPath.patch = {
      ...createOperation(`update${schemaName}`, 200, recordResponse),
      requestBody,
    };
  }
  if (actions.includes('delete')) {
    itemPath.delete = createOperation(`delete${schemaName}`, 204, { description: 'Deleted.' });
  }
  return { [`/${collection}`]: collectionPath, [`/${collection}/{id}`]: itemPath };
}

/** Builds the resource routes and the entity lists that follow from the record schemas. */
export function createRecordsPart(records: RecordSchema[]): JsonObject {
  const recordLists = records.map(({ entity, schemaName }): [string, JsonObject] => [
    entity,
    { type: 'array', items: createSchemaReference(schemaName) },
  ]);
  return {
    paths: Object.assign({}, ...records.map(createRecordPaths)) as JsonObject,
    components: {
      schemas: {
        EntityName: { type: 'string', enum: records.map(({ entity }) => entity) },
        RecordsByEntity: { type: 'object', properties: Object.fromEntries(recordLists) },
      },
    },
  };
}
