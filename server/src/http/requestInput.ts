import type { IncomingMessage } from 'node:http';
import querystring from 'node:querystring';
import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import type { Route, RouteInput, UploadedFile } from './defineRoute.js';
import { HttpError, InvalidFieldError, NotFoundError } from './errors.js';
import { idSchema } from './schemas.js';

export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
// WhatsApp webhook bodies reach 3 MB.
const MAX_JSON_BYTES = 4 * 1024 * 1024;
const MAX_REPORTED_ISSUES = 20;

const rawBodyByRequest = new WeakMap<IncomingMessage, Buffer>();

const readJsonBody = promisify(
  express.json({
    limit: MAX_JSON_BYTES,
    verify: (request, _response, rawBody) => rawBodyByRequest.set(request, rawBody),
  }),
);

const readMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 20 }, defParamCharset: 'utf8' }).single(
    'file',
  ),
);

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

async function readUpload(request: Request, response: Response): Promise<void> {
  try {
    await readMultipartBody(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new HttpError(413, 'payload_too_large', `file exceeds ${MAX_UPLOAD_BYTES} bytes`);
    }
    throw new InvalidFieldError('file', 'invalid', 'the body must be multipart with one part named "file"');
  }
}

/** Reads the body and validates all input against the route's schemas. */
export async function readInput(route: Route, request: Request, response: Response): Promise<RouteInput> {
  if (route.upload) await readUpload(request, response);
  else if (route.method !== 'get') await readJsonBody(request, response);
  return {
    params: parsePathParameters(request),
    query: parseInput(route.query, request.query),
    body: parseInput(route.body, request.body ?? {}),
    request,
  };
}
