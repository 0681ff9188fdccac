import querystring from 'node:querystring';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import type { Context } from '../context.js';
import { ConnectionClosedError, HttpError, InvalidFieldError, NotFoundError } from '../errors/httpErrors.js';
import {
  DEFAULT_MAX_BODY_BYTES,
  KILOBYTE,
  MEGABYTE,
  type Route,
  type RouteInput,
  type UploadedFile,
  type UrlInput,
} from './defineRoute.js';
import { idSchema } from './schemas.js';

export const MAX_UPLOAD_BYTES = 10 * MEGABYTE;
const MAX_REPORTED_ISSUES = 20;

const rawBodyByRequest = new WeakMap<Request, Buffer>();

function readMultipartBody(
  { maxFieldBytes = 2 * KILOBYTE }: Route,
  request: Request,
  response: Response,
): Promise<void> {
  const limits = {
    fileSize: MAX_UPLOAD_BYTES,
    files: 1,
    fields: 20,
    fieldSize: maxFieldBytes,
    fieldNestingDepth: 0,
  };
  return promisify(multer({ limits, defParamCharset: 'utf8' }).single('file'))(request, response);
}

/** The JSON body's bytes as they were received. */
export function getRawBody(request: Request): Buffer {
  return rawBodyByRequest.get(request) ?? Buffer.alloc(0);
}

export function getUploadedFile(request: Request): UploadedFile {
  if (!request.file) throw new InvalidFieldError('file', 'required', 'the multipart part "file" is required');
  // React Native percent-encodes the name. Decoding must not yield a path separator or a control character.
  const name = querystring.unescape(request.file.originalname).replace(/[\\/\p{Cc}]/gu, '_');
  return { name, content: request.file.buffer };
}

function parseInput(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, MAX_REPORTED_ISSUES);
  throw new HttpError(400, 'invalid_input', z.prettifyError({ issues }), {
    fields: issues.map((issue) => ({ field: issue.path.join('.'), reason: issue.code })),
  });
}

export function parsePathParameters(request: Request): Record<string, string> {
  const entries = Object.entries(request.params).map(([name, value]) => {
    const result = idSchema.safeParse(value);
    if (!result.success) throw new NotFoundError('record', String(value));
    return [name, result.data] as const;
  });
  return Object.fromEntries(entries);
}

export function parseUrlInput(route: Route, request: Request): UrlInput {
  return { params: parsePathParameters(request), query: parseInput(route.query, request.query) };
}

/** Returns the text fields. */
async function readUpload(route: Route, request: Request, response: Response): Promise<unknown> {
  // multer would wait forever for the events of a destroyed stream.
  if (request.destroyed) throw new ConnectionClosedError();
  if (!request.is('multipart')) throw new InvalidFieldError('file', 'required', 'the body must be multipart');
  try {
    await readMultipartBody(route, request, response);
    return request.body;
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new HttpError(413, 'payload_too_large', `file exceeds ${MAX_UPLOAD_BYTES} bytes`);
    }
    throw new InvalidFieldError('file', 'invalid', 'the body must be multipart with one part named "file"');
  }
}

/** Returns the whole body or throws. It is empty only if the request has none. */
async function readRawBody(route: Route, request: Request, response: Response): Promise<Buffer> {
  if (!request.get('Content-Length') && !request.get('Transfer-Encoding')) return Buffer.alloc(0);
  await promisify(express.raw({ limit: route.maxBodyBytes, type: () => true }))(request, response);
  // The parser skips a request whose connection has closed, and reports no error.
  if (!Buffer.isBuffer(request.body)) throw new ConnectionClosedError();
  return request.body;
}

async function readJsonBody(
  context: Context,
  route: Route,
  request: Request,
  response: Response,
): Promise<unknown> {
  const rawBody = await readRawBody(route, request, response);
  rawBodyByRequest.set(request, rawBody);
  route.verifyBody?.(context, rawBody, request);
  if (rawBody.length === 0) return {};
  if (route.formBody && request.is('urlencoded')) return querystring.parse(rawBody.toString());
  if (!request.is('json')) throw new HttpError(400, 'invalid_input', 'Content-Type must be application/json');
  try {
    return JSON.parse(new TextDecoder().decode(rawBody));
  } catch {
    throw new HttpError(400, 'invalid_input', 'the JSON body is malformed');
  }
}

function parseBody({ body: schema }: Route, request: Request, value: unknown): unknown {
  // `validate` stops at the first issue. Listing every issue of a large body takes hundreds of megabytes.
  if (getRawBody(request).length > DEFAULT_MAX_BODY_BYTES && !schema?.validate(value)) {
    throw new HttpError(400, 'invalid_input', "the body does not match the route's schema");
  }
  return parseInput(schema, value);
}

/** Reads the body and validates all input against the route's schemas. */
export async function readInput(
  context: Context,
  route: Route,
  request: Request,
  response: Response,
): Promise<RouteInput> {
  let body: unknown;
  if (route.upload) body = await readUpload(route, request, response);
  else if (route.method !== 'get') body = await readJsonBody(context, route, request, response);
  return { ...parseUrlInput(route, request), body: parseBody(route, request, body), request };
}
