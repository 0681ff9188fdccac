import type { Request } from 'express';
import { FairQueue } from '../FairQueue.js';
import { DEFAULT_MAX_BODY_BYTES, type Route } from './defineRoute.js';

const WAIT_LIMITS = { maxWaitingPerKey: 32, maxWaitMs: 30_000 };

type TransferKind = 'upload' | 'anonymousUpload' | 'bufferedDownload' | 'streamedDownload';
type TransferQueues = Record<TransferKind, FairQueue>;

/** Bounds the memory that an instance holds for large bodies. A waiting request's body is not read. */
export function createTransferQueues(): TransferQueues {
  return {
    upload: new FairQueue({ concurrency: 8, concurrencyPerKey: 2, ...WAIT_LIMITS }),
    // Separate, so that callers without an account cannot take the units' slots.
    anonymousUpload: new FairQueue({ concurrency: 4, concurrencyPerKey: 1, ...WAIT_LIMITS }),
    bufferedDownload: new FairQueue({ concurrency: 12, concurrencyPerKey: 2, ...WAIT_LIMITS }),
    streamedDownload: new FairQueue({ concurrency: 64, concurrencyPerKey: 4, ...WAIT_LIMITS }),
  };
}

/** A compressed body, or one without Content-Length, can reach the route's limit. */
function hasLargeBody(route: Route, request: Request): boolean {
  if (!route.upload && route.maxBodyBytes <= DEFAULT_MAX_BODY_BYTES) return false;
  const contentLength = Number(request.get('Content-Length') ?? Infinity);
  return contentLength > DEFAULT_MAX_BODY_BYTES || request.get('Content-Encoding') !== undefined;
}

/** Null for a request that needs no queue. */
export function selectTransferQueue(
  queues: TransferQueues,
  route: Route,
  request: Request,
): FairQueue | null {
  if (hasLargeBody(route, request))
    return route.permission === 'public' ? queues.anonymousUpload : queues.upload;
  if (route.rateLimit === 'export') return route.streamed ? queues.streamedDownload : queues.bufferedDownload;
  return null;
}
