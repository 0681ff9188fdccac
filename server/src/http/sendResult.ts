import { pipeline, Readable } from 'node:stream';
import type { Response } from 'express';
import type { Context } from '../context.js';
import { fileResponseSchema, type Route } from './defineRoute.js';

/** Parsing by the response schema strips every undeclared field. */
export function serializeResult(route: Route, result: unknown): string | null {
  return route.response ? JSON.stringify(route.response.parse(result)) : null;
}

export function sendJson(route: Route, response: Response, json: string | null): void {
  response.status(route.status ?? (json === null ? 204 : 200));
  if (json === null) response.end();
  else response.type('application/json; charset=utf-8').end(json);
}

export function sendResult({ logger }: Context, route: Route, response: Response, result: unknown): void {
  if (route.response !== fileResponseSchema) return sendJson(route, response, serializeResult(route, result));
  const {
    content,
    contentType,
    byteLength,
    fileName,
    status = 200,
    headers = {},
  } = fileResponseSchema.parse(result);
  if (fileName) response.attachment(fileName);
  if (byteLength !== undefined) response.set('Content-Length', String(byteLength));
  response.status(status).type(contentType).set(headers);
  if (content instanceof Readable) {
    // A failure or a lost client closes the socket, so no error response can follow.
    pipeline(content, response, (error) => {
      if (error) logger.warn({ error }, 'stream ended early');
    });
  } else {
    response.send(content);
  }
}
