/** Stands in for the global WebSocket. It stays connecting until the test drives it. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  static install() {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close(code = 1000) {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  emitMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
