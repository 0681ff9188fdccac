import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];
export type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The paths that have an operation for `TMethod`. */
export type ApiPath<TMethod extends Method> = {
  [TPath in keyof paths]: paths[TPath] extends Record<TMethod, object> ? TPath : never;
}[keyof paths];

type Operation<TMethod extends Method, TPath extends keyof paths> = paths[TPath][TMethod];
type JsonContent<TJson> = { content: { 'application/json': TJson } };

/** The `path`, `query` and `body` of an operation. */
export type ApiInput<TMethod extends Method, TPath extends keyof paths> =
  Operation<TMethod, TPath> extends {
    parameters: infer TParameters extends { path?: unknown; query?: unknown };
  }
    ? Pick<TParameters, 'path' | 'query'> &
        (Operation<TMethod, TPath> extends { requestBody: JsonContent<infer TBody> }
          ? { body: TBody }
          : { body?: never })
    : never;

/** The JSON of an operation's successful response. */
export type ApiOutput<TMethod extends Method, TPath extends keyof paths> =
  Operation<TMethod, TPath> extends { responses: infer TResponses }
    ? TResponses[Exclude<keyof TResponses, 'default'>] extends JsonContent<infer TJson>
      ? TJson
      : null
    : never;
