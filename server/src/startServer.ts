import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type pg from 'pg';
import type { Config } from './config.js';
import type { Runtime } from './context.js';
import { createApp } from './http/createApp.js';
import type { Adapters } from './integrations/adapters.js';
import { jobHandlers } from './jobHandlers.js';
import { startWorker } from './jobs/worker.js';
import { startLiveServer } from './live/liveServer.js';
import { routes } from './routes.js';
import { createRuntime } from './runtime.js';

// Longer than a reverse proxy keeps an idle connection, so that it never reuses one that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 125_000;
const STALL_TIMEOUT_MS = 30_000;
const IDLE_CONNECTION_CHECK_INTERVAL_MS = 50;
const SHUTDOWN_TIMEOUT_MS = 25_000;

export interface RunningServer {
  port: number;
  runtime: Runtime;
  pool: pg.Pool;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

/** `close` alone would wait on a keep-alive connection for as long as its client sends requests. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  httpServer.prependListener('request', (_request, response) => response.setHeader('Connection', 'close'));
  const idleTimer = setInterval(() => httpServer.closeIdleConnections(), IDLE_CONNECTION_CHECK_INTERVAL_MS);
  await once(httpServer.close(), 'close');
  clearInterval(idleTimer);
}

/** Serves the API on a migrated database. With `runJobs` false, queued jobs wait for another instance. */
export async function startServer(
  config: Config,
  adapters: Adapters,
  { runJobs = true, stallTimeoutMs = STALL_TIMEOUT_MS } = {},
): Promise<RunningServer> {
  const { runtime, pool } = createRuntime(config, adapters);
  const app = createApp(runtime, routes, stallTimeoutMs);
  const httpServer = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app);
  const stopLiveServer = await startLiveServer(runtime, httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const stopWorker = runJobs ? await startWorker(runtime, pool, jobHandlers) : null;

  return {
    port: (httpServer.address() as AddressInfo).port,
    runtime,
    pool,
    async stop() {
      await Promise.all([closeHttpServer(httpServer), stopLiveServer(), stopWorker?.()]);
      await pool.end();
    },
  };
}

async function stopAndExit(server: RunningServer): Promise<void> {
  const { logger } = server.runtime;
  logger.info('stopping');
  setTimeout(() => {
    logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'requests or jobs outlasted the shutdown timeout');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  await server.stop();
  process.exit(0);
}

/** A repeated signal is ignored, because a supervisor and npm can both send one. */
export function stopOnSignal(server: RunningServer): void {
  let stopPromise: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopPromise ??= stopAndExit(server);
    });
  }
}
