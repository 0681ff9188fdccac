import { randomUUID } from 'node:crypto';
import openApi from '../../openapi.json' with { type: 'json' };
import type { AccessRequest } from '../access/accessFixture.js';
import { badCursors, listBadFiles, listBadValues } from './badValues.js';

export const operations = Object.entries(openApi.paths).flatMap(([path, pathItem]) =>
  Object.entries(pathItem).map(([method, operation]) => ({ ...operation, method, path })),
);

/** Follows references, and takes the first variant of a union or a nullable type. */
function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(openApi.components.schemas[schema.$ref.split('/').at(-1)]);
  const variants = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  return variants ? resolveSchema(variants[0]) : { ...schema, type: [schema.type].flat()[0] };
}

/** Fills an optional object or array that the valid request omits, so that its fields can be mutated. */
function createExample(unresolvedSchema) {
  const { type, format, items, properties, required = [], enum: options } = resolveSchema(unresolvedSchema);
  if (options) return options[0];
  if (type === 'array') return [createExample(items)];
  if (type === 'object')
    return Object.fromEntries(required.map((name) => [name, createExample(properties[name])]));
  if (type === 'string') return { uuid: randomUUID(), date: '2027-03-10' }[format] ?? '10';
  return type === 'boolean' ? true : 1;
}

/** Copies of the object `validValue`, each with one bad value at some depth. */
function mutateProperties(properties, validValue) {
  return Object.entries(properties).flatMap(([name, schema]) =>
    mutateValue(schema, validValue[name]).map((value) => ({ ...validValue, [name]: value })),
  );
}

function mutateValue(unresolvedSchema, suppliedValue) {
  const schema = resolveSchema(unresolvedSchema);
  const validValue = suppliedValue ?? createExample(schema);
  const itemMutations = schema.items ? mutateValue(schema.items, validValue[0]).map((item) => [item]) : [];
  return [
    ...listBadValues(schema, validValue).filter((value) => value !== suppliedValue),
    ...itemMutations,
    ...mutateProperties(schema.properties ?? {}, validValue),
  ];
}

/** Query strings and form fields hold only well-formed text. */
function toTextFields(fields: object) {
  const entries = Object.entries(fields).filter(([, value]) => value !== undefined);
  return Object.fromEntries(entries.map(([name, value]) => [name, String(value).toWellFormed()]));
}

function mutateQuery({ parameters = [] }, query = {}) {
  const entries = parameters.filter((item) => item.in === 'query').map(({ name, schema }) => [name, schema]);
  const properties = Object.fromEntries(entries);
  return [
    ...mutateProperties(properties, query).map(toTextFields),
    ...Object.keys(properties).map((name) => ({ ...query, [name]: ['repeated', 'parameter'] })),
    ...(properties.cursor ? badCursors.map((cursor) => ({ ...query, cursor })) : []),
  ];
}

function mutateParams(params = {}) {
  return Object.keys(params).flatMap((name) =>
    [randomUUID(), '%00', '%ff', '1'.repeat(5_000)].map((value) => ({ ...params, [name]: value })),
  );
}

function mutateBody({ requestBody }, body = {}) {
  const { 'application/json': json, 'multipart/form-data': form } = requestBody?.content ?? {};
  if (form) return mutateProperties(resolveSchema(form.schema).properties, body).map(toTextFields);
  return json ? [[], ...mutateProperties(resolveSchema(json.schema).properties ?? {}, body)] : [];
}

/** Changes to `validRequest`, each with one bad value. Their order depends only on `operation`. */
export function listMutations(operation, validRequest: AccessRequest): Partial<AccessRequest>[] {
  return [
    ...mutateParams(validRequest.params).map((params) => ({ params })),
    ...mutateQuery(operation, validRequest.query).map((query) => ({ query })),
    ...mutateBody(operation, validRequest.body).map((body) => ({ body })),
    ...(validRequest.file ? listBadFiles(validRequest.file) : []).map((file) => ({ file })),
  ];
}
