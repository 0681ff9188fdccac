import { Readable } from 'node:stream';
import type { Request } from 'express';
import { z } from 'zod';
import type { Permission } from '../access/permissions.js';
import type { RequireRegisteredPrefix } from '../access/recordUnit.js';
import type { Context, RequestContext } from '../context.js';

export const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;
export const DEFAULT_MAX_BODY_BYTES = 64 * KILOBYTE;
const DEFAULT_MAX_PUBLIC_BODY_BYTES = 8 * KILOBYTE;

/** The `response` of a route that sends a file or a page instead of JSON. */
export const fileResponseSchema = z.object({
  content: z.union([z.instanceof(Buffer), z.instanceof(Readable), z.string()]),
  contentType: z.string(),
  /** The length of a stream, by which the client detects a truncated file. */
  byteLength: z.number().optional(),
  /** Makes the response an attachment. */
  fileName: z.string().optional(),
  status: z.number().optional(),
  headers: z.record(z.string(), z.string()).optional(),
});
export type FileResponse = z.infer<typeof fileResponseSchema>;

export interface UploadedFile {
  name: string;
  content: Buffer;
}

/** `'/people/{id}'` gives `{ id: string }`. Every path parameter is a UUID. */
type PathParameters<TPath> = TPath extends `${string}{${infer TName}}${infer TRest}`
  ? Record<TName, string> & PathParameters<TRest>
  : unknown;

export interface UrlInput<TParams = Record<string, string>, TQuery = unknown> {
  params: TParams;
  query: TQuery;
}

export interface RouteInput<
  TParams = Record<string, string>,
  TQuery = unknown,
  TBody = unknown,
> extends UrlInput<TParams, TQuery> {
  body: TBody;
  request: Request;
}

interface RouteOptions {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The limit of a JSON body, where `body` admits more than the default. */
  maxBodyBytes?: number;
  /** Throws to refuse a JSON body before it is parsed, which takes many times its size in memory. */
  verifyBody?: (context: Context, rawBody: Buffer, request: Request) => void;
  /** Without a schema the route answers 204. */
  response?: z.ZodType;
  status?: 201 | 202;
  /** The body is multipart, with a part named `file`. Read it with `getUploadedFile`. */
  upload?: true;
  /** The body may also be URL-encoded, as an HTML form sends it. A repeated field becomes an array. */
  formBody?: true;
  /** The limit of each text field of an upload. Defaults to 2 KB. */
  maxFieldBytes?: number;
  /** `export` is for a large response. It also limits how many a unit has in flight. */
  rateLimit?: 'auth' | 'page' | 'upload' | 'export';
  /** The export is a stream from `openFile`. It holds little memory, so more can be in flight. */
  streamed?: true;
  /**
   * A write runs in one transaction and honours Idempotency-Key. `false` turns off both, for a handler
   * that calls an outside service, only previews, or returns a token. It then calls `runInTransaction`.
   */
  transaction?: false;
  /**
   * By default a unit's writes run one at a time. `shared` writes run beside each other, so their handlers lock
   * the rows that they check. See Locks in docs/architecture.md.
   */
  unitLock?: 'shared';
}

type Handler<TContext> = (context: TContext, input: RouteInput & { prepared?: unknown }) => Promise<unknown>;
type UnitIdResolver<TInput = UrlInput> = (context: Context, input: TInput) => Promise<string>;
export type ProtectedRoute = RouteOptions & {
  maxBodyBytes: number;
  permission: Permission;
  prepare?: Handler<RequestContext>;
  handler: Handler<RequestContext>;
};
export type PublicRoute = RouteOptions & {
  maxBodyBytes: number;
  permission: 'public';
  getUnitId?: UnitIdResolver;
  handler: Handler<Context>;
};
export type Route = ProtectedRoute | PublicRoute;

interface RouteDefinition<
  TContext,
  TPath extends string,
  TQuery extends z.ZodObject,
  TBody extends z.ZodType,
  TResponse extends z.ZodType,
  TPrepared = undefined,
> extends RouteOptions {
  path: TPath;
  query?: TQuery;
  body?: TBody;
  response?: TResponse;
  handler: (
    context: TContext,
    input: RouteInput<PathParameters<TPath>, z.output<TQuery>, z.output<TBody>> & { prepared: TPrepared },
  ) => Promise<z.input<TResponse>>;
}

/** Declares a route once, for validation, handler types, the permission check and the OpenAPI file. */
export function defineRoute<
  TPath extends string,
  TQuery extends z.ZodObject,
  TBody extends z.ZodType,
  TResponse extends z.ZodType = z.ZodVoid,
  TPrepared = undefined,
>(
  definition: RouteDefinition<RequestContext, TPath, TQuery, TBody, TResponse, TPrepared> &
    RequireRegisteredPrefix<TPath> & {
      permission: Permission;
      /** Slow work that writes nothing. It runs before the transaction, and `handler` gets it as `prepared`. */
      prepare?: (
        context: RequestContext,
        input: RouteInput<PathParameters<TPath>, z.output<TQuery>, z.output<TBody>>,
      ) => Promise<TPrepared>;
    },
): Route {
  // createRouter parses the input with the definition's own schemas before it calls the handler.
  return {
    maxBodyBytes: DEFAULT_MAX_BODY_BYTES,
    ...definition,
    prepare: definition.prepare as Handler<RequestContext> | undefined,
    handler: definition.handler as Handler<RequestContext>,
  };
}

/** Declares a route that needs no access token. Its handler acts as `anonymousActor`, and starts any transaction it needs. */
export function definePublicRoute<
  TPath extends string,
  TQuery extends z.ZodObject,
  TBody extends z.ZodType,
  TResponse extends z.ZodType = z.ZodVoid,
>(
  definition: RouteDefinition<Context, TPath, TQuery, TBody, TResponse> & {
    /** The unit whose share of a transfer queue the request uses. Without it, each client address has a share. */
    getUnitId?: UnitIdResolver<UrlInput<PathParameters<TPath>, z.output<TQuery>>>;
  },
): Route {
  return {
    maxBodyBytes: DEFAULT_MAX_PUBLIC_BODY_BYTES,
    ...definition,
    permission: 'public',
    getUnitId: definition.getUnitId as UnitIdResolver | undefined,
    handler: definition.handler as Handler<Context>,
  };
}
