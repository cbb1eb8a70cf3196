const READY_STATES = { connecting: 0, open: 1, closed: 3 } as const;
const ABNORMAL_CLOSURE_CODE = 1006;

/** The part of WebSocket that partysocket uses. It stays connecting until acceptConnection. */
export class FakeWebSocket extends EventTarget {
  readyState: number = READY_STATES.connecting;
  readonly sentMessages: string[] = [];

  constructor(readonly url: string) {
    super();
  }

  get isClosed(): boolean {
    return this.readyState === READY_STATES.closed;
  }

  send(message: string): void {
    this.sentMessages.push(message);
  }

  close(code = 1000, reason = ''): void {
    if (this.isClosed) return;
    this.readyState = READY_STATES.closed;
    this.dispatchEvent(Object.assign(new Event('close'), { code, reason }));
  }

  /** Completes the handshake, as the server would. */
  acceptConnection(): void {
    this.readyState = READY_STATES.open;
    this.dispatchEvent(new Event('open'));
  }

  /** Delivers message from the server, encoded as JSON. */
  receiveMessage(message: unknown): void {
    this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(message) }));
  }

  dropConnection(): void {
    this.close(ABNORMAL_CLOSURE_CODE);
  }
}
