import { refreshTokens } from '../api/authorization';
import { checkConnectivity } from '../api/connectivity';
import type { Schemas } from '../api/types';
import { getServerUrl } from '../server/serverStore';
import { getSession } from '../session/sessionStore';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** The server sends a heartbeat every 25 seconds. */
export const IDLE_TIMEOUT_MS = 60_000;

/** Doubles with each failure. The jitter spreads the phones' reconnections after a server restart. */
export function getRetryDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (maxDelayMs * (1 + Math.random())) / 2;
}

/** Holds a socket to /live from `connect` until `disconnect`, and replaces it whenever it fails. */
export class LiveConnection {
  private socket: WebSocket | null = null;
  /** The idle timeout while there is a socket, else the delay before the next one. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;

  constructor(private readonly onMessage: (message: Schemas['LiveMessage']) => void) {}

  /** Does nothing while a socket is open or opening. */
  connect(): void {
    if (this.socket) return;
    const socket = new WebSocket(`${getServerUrl().replace(/^http/, 'ws')}/live`);
    this.socket = socket;
    this.restartIdleTimeout();
    socket.onopen = () =>
      socket.send(JSON.stringify({ type: 'authenticate', accessToken: getSession()?.accessToken }));
    socket.onmessage = ({ data }) => this.receiveMessage(JSON.parse(data) as Schemas['LiveMessage']);
    socket.onclose = ({ code }) => this.handleFailure(code);
  }

  disconnect(): void {
    clearTimeout(this.timer);
    if (!this.socket) return;
    Object.assign(this.socket, { onopen: null, onmessage: null, onclose: null });
    this.socket.close();
    this.socket = null;
  }

  private receiveMessage(message: Schemas['LiveMessage']): void {
    this.failureCount = 0;
    this.restartIdleTimeout();
    this.onMessage(message);
  }

  private restartIdleTimeout(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.handleFailure(), IDLE_TIMEOUT_MS);
  }

  private handleFailure(closeCode?: number): void {
    this.disconnect();
    this.timer = setTimeout(() => this.connect(), getRetryDelayMs(this.failureCount++));
    // A refused refresh signs the user out. After any other failure the next socket tries again.
    if (closeCode === UNAUTHENTICATED_CLOSE_CODE) refreshTokens().catch(() => undefined);
    else void checkConnectivity();
  }
}
