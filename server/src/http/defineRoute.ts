import { Readable } from 'node:stream';
import type { Request } from 'express';
import { z } from 'zod';
import type { Context, RequestContext } from '../context.js';
import type { UserRole } from '../database/schema.generated.js';

export const STAFF_ROLES = ['franchisor', 'admin'] as const;
export const TEACHING_ROLES = [...STAFF_ROLES, 'teacher'] as const;
export const PORTAL_ROLES = ['student', 'guardian'] as const;
export const ALL_ROLES = [...TEACHING_ROLES, ...PORTAL_ROLES] as const;

/** The `response` of a route that sends a file or a page instead of JSON. */
export const fileResponseSchema = z.object({
  content: z.union([z.instanceof(Buffer), z.instanceof(Readable), z.string()]),
  contentType: z.string(),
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

export interface RouteInput<TParams = Record<string, string>, TQuery = unknown, TBody = unknown> {
  params: TParams;
  query: TQuery;
  body: TBody;
  request: Request;
}

interface RouteOptions {
  operationId: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without a schema the route answers 204. */
  response?: z.ZodType;
  status?: 201 | 202;
  /** The body is multipart, with a part named `file`. Read it with `getUploadedFile`. */
  upload?: true;
  rateLimit?: 'auth' | 'upload' | 'export';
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
export type ProtectedRoute = RouteOptions & {
  roles: readonly UserRole[];
  prepare?: Handler<RequestContext>;
  handler: Handler<RequestContext>;
};
export type PublicRoute = RouteOptions & { roles: 'public'; handler: Handler<Context> };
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

/** Declares a route once, for validation, handler types, the role check and the OpenAPI file. */
export function defineRoute<
  TPath extends string,
  TQuery extends z.ZodObject,
  TBody extends z.ZodType,
  TResponse extends z.ZodType = z.ZodVoid,
  TPrepared = undefined,
>(
  definition: RouteDefinition<RequestContext, TPath, TQuery, TBody, TResponse, TPrepared> & {
    roles: readonly UserRole[];
    /** Slow work that writes nothing. It runs before the transaction, and `handler` gets it as `prepared`. */
    prepare?: (
      context: RequestContext,
      input: RouteInput<PathParameters<TPath>, z.output<TQuery>, z.output<TBody>>,
    ) => Promise<TPrepared>;
  },
): Route {
  // createRouter parses the input with the definition's own schemas before it calls the handler.
  return {
    ...definition,
    prepare: definition.prepare as Handler<RequestContext> | undefined,
    handler: definition.handler as Handler<RequestContext>,
  };
}

/** Declares a route that needs no access token. Its handler starts any transaction it needs. */
export function definePublicRoute<
  TPath extends string,
  TQuery extends z.ZodObject,
  TBody extends z.ZodType,
  TResponse extends z.ZodType = z.ZodVoid,
>(definition: RouteDefinition<Context, TPath, TQuery, TBody, TResponse>): Route {
  return { ...definition, roles: 'public', handler: definition.handler as Handler<Context> };
}
