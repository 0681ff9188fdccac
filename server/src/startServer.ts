import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type pg from 'pg';
import type { Config } from './config.js';
import type { Runtime } from './context.js';
import { createApp } from './http/createApp.js';
import type { Adapters } from './integrations/adapters.js';
import { startWorker } from './jobs/worker.js';
import { startLiveServer } from './live/liveServer.js';
import { routes } from './routes.js';
import { createRuntime } from './runtime.js';

export interface RunningServer {
  port: number;
  runtime: Runtime;
  pool: pg.Pool;
  /** Finishes the requests and jobs in progress, then closes every connection. */
  stop(): Promise<void>;
}

/** Serves the API on a migrated database. With `runJobs` false, queued jobs wait for another instance. */
export async function startServer(
  config: Config,
  adapters: Adapters,
  { runJobs = true } = {},
): Promise<RunningServer> {
  const { runtime, pool } = createRuntime(config, adapters);
  const httpServer = createServer(createApp(runtime, routes));
  const stopLiveServer = await startLiveServer(runtime, httpServer);
  await once(httpServer.listen(config.PORT, config.HOST), 'listening');
  const worker = runJobs ? await startWorker(runtime, pool) : null;

  return {
    port: (httpServer.address() as AddressInfo).port,
    runtime,
    pool,
    async stop() {
      await Promise.all([once(httpServer.close(), 'close'), stopLiveServer(), worker?.stop()]);
      await pool.end();
    },
  };
}

export function stopOnSignal(server: RunningServer): void {
  let stopPromise: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => {
      stopPromise ??= server.stop().then(() => process.exit(0));
    });
  }
}
