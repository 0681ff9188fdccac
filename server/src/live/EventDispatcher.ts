import type { WebSocket } from 'ws';
import { isNetworkRole } from '../access/accountRoles.js';
import { findRecipients } from '../access/recipients.js';
import type { Actor, Runtime } from '../context.js';
import { toSubject, type LiveEvent, type PublishedEvent } from './events.js';
import type { LiveMessage } from './messages.js';
import { findValidSessions } from './queries.js';

/** Tells the client that its token or session is no longer accepted. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;
const MAX_BATCH_SIZE = 1_000;

function sendMessage(socket: WebSocket, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}

/** Delivers events to this instance's authenticated sockets, with one authorization query per batch. */
export class EventDispatcher {
  private readonly actorBySocket = new Map<WebSocket, Actor>();
  private readonly pendingEvents: LiveEvent[] = [];
  private isDispatching = false;

  constructor(private readonly runtime: Runtime) {}

  addSocket(socket: WebSocket, actor: Actor): void {
    this.actorBySocket.set(socket, actor);
    socket.once('close', () => this.actorBySocket.delete(socket));
    sendMessage(socket, { type: 'ready' });
  }

  enqueueEvent(event: LiveEvent): void {
    this.pendingEvents.push(event);
    if (this.isDispatching) return;
    this.isDispatching = true;
    // The notifications of one transaction arrive together, so the deferral makes them one batch.
    setImmediate(() => void this.dispatchPendingEvents());
  }

  broadcastMessage(message: LiveMessage): void {
    for (const socket of this.actorBySocket.keys()) sendMessage(socket, message);
  }

  /** Checks the sockets whose actor matches `isSelected`, and closes those whose session has ended. */
  async closeEndedSessions(isSelected: (actor: Actor) => boolean = () => true): Promise<void> {
    const entries = [...this.actorBySocket].filter(([, actor]) => isSelected(actor));
    if (entries.length === 0) return;
    const sessionIds = entries.map(([, actor]) => actor.sessionId);
    const validSessions = await findValidSessions(this.runtime.database, sessionIds);
    const validSessionIds = new Set(validSessions.map((session) => session.id));
    for (const [socket, actor] of entries) {
      if (!validSessionIds.has(actor.sessionId))
        socket.close(UNAUTHENTICATED_CLOSE_CODE, 'the session has ended');
    }
  }

  private async dispatchPendingEvents(): Promise<void> {
    while (this.pendingEvents.length > 0) {
      const events = this.pendingEvents.splice(0, MAX_BATCH_SIZE);
      const userIds = new Set(
        events.flatMap((event) => (event.type === 'sessions_ended' ? event.userId : [])),
      );
      try {
        await this.closeEndedSessions((actor) => userIds.has(actor.userId));
        await this.deliverEvents(events.filter((event) => event.type !== 'sessions_ended'));
      } catch (error) {
        this.runtime.logger.warn({ error }, 'live events were not delivered');
        this.broadcastMessage({ type: 'resync' });
      }
    }
    this.isDispatching = false;
  }

  private async deliverEvents(events: PublishedEvent[]): Promise<void> {
    const unitIds = new Set(events.map((event) => event.unitId));
    const entries = [...this.actorBySocket].filter(
      ([, actor]) => isNetworkRole(actor) || unitIds.has(actor.unitId),
    );
    if (events.length === 0 || entries.length === 0) return;
    const userIds = entries.map(([, actor]) => actor.userId);
    const recipients = await findRecipients(this.runtime.database, events.map(toSubject), userIds);
    const indexesBySessionId = new Map(
      recipients.flatMap(({ sessionIds, subjectIndexes }) => sessionIds.map((id) => [id, subjectIndexes])),
    );
    const messages = events.map((event) => ({ ...event, permission: undefined }));
    for (const [socket, { sessionId }] of entries) {
      const visibleMessages = indexesBySessionId.get(sessionId)?.flatMap((index) => messages[index] ?? []);
      visibleMessages?.forEach((message) => sendMessage(socket, message));
    }
  }
}
