import { setTimeout as delay } from 'node:timers/promises';
import pg from 'pg';
import type { Runtime } from '../context.js';
import { LIVE_CHANNEL, type LiveEvent } from './events.js';

export const LISTENER_APPLICATION_NAME = 'cognate live events';
const RECONNECT_DELAY_MS = 1_000;
const PROBE_INTERVAL_MS = 20_000;
const QUERY_TIMEOUT_MS = 5_000;

interface ListenerCallbacks {
  onEvent(event: LiveEvent): void;
  /** Events published while the connection was down are lost. */
  onReconnect(): void;
}

/** Holds one LISTEN connection and replaces it when it drops. Resolves, once listening, to a stop function. */
export async function startListener(
  { config, logger }: Runtime,
  callbacks: ListenerCallbacks,
): Promise<() => Promise<void>> {
  const stopController = new AbortController();
  const { signal } = stopController;
  const logFailure = (error: unknown): void => logger.warn({ error }, 'the LISTEN connection failed');

  async function openConnection(): Promise<pg.Client> {
    const client = new pg.Client({
      connectionString: config.DATABASE_URL,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', logFailure);
    client.on('notification', ({ payload }) => {
      if (payload) callbacks.onEvent(JSON.parse(payload) as LiveEvent);
    });
    try {
      await client.connect();
      await client.query(`LISTEN ${LIVE_CHANNEL}`);
      return client;
    } catch (error) {
      await client.end();
      throw error;
    }
  }

  /** Resolves when the connection has ended, or `signal` has aborted. */
  async function holdConnection(client: pg.Client): Promise<void> {
    const endConnection = (): void => void client.end();
    // A connection that a firewall or a failover cut silently raises no error until it is used.
    const probeTimer = setInterval(() => client.query('SELECT').catch(endConnection), PROBE_INTERVAL_MS);
    const connectionEnd = new Promise((resolve) => client.once('end', resolve));
    signal.addEventListener('abort', endConnection);
    if (signal.aborted) endConnection();
    await connectionEnd;
    signal.removeEventListener('abort', endConnection);
    clearInterval(probeTimer);
  }

  async function listenUntilStopped(firstClient: pg.Client): Promise<void> {
    await holdConnection(firstClient);
    while (!signal.aborted) {
      try {
        await delay(RECONNECT_DELAY_MS, undefined, { signal });
        const client = await openConnection();
        callbacks.onReconnect();
        await holdConnection(client);
      } catch (error) {
        if (!signal.aborted) logFailure(error);
      }
    }
  }

  const listening = listenUntilStopped(await openConnection());
  return async () => {
    stopController.abort();
    await listening;
  };
}
