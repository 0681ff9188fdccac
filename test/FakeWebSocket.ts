/** Stands in for the global WebSocket. A test plays the server through its methods. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  static install() {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
    return FakeWebSocket.instances;
  }

  sentMessages = [];
  isClosed = false;
  onopen;
  onmessage;
  onclose;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(json: string) {
    this.sentMessages.push(JSON.parse(json));
  }

  close() {
    this.isClosed = true;
  }

  emitOpen() {
    this.onopen?.();
  }

  emitMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  emitClose(code = 1006) {
    this.onclose?.({ code });
  }
}
