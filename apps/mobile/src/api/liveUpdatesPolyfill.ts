/** partysocket copies each message into a global MessageEvent, which React Native does not define. */
export function installMessageEvent(): void {
  if (typeof MessageEvent !== 'undefined') return;

  class MessageEventPolyfill extends Event {
    readonly data: unknown;

    constructor(type: string, { data }: { data?: unknown } = {}) {
      super(type);
      this.data = data;
    }
  }
  Object.assign(globalThis, { MessageEvent: MessageEventPolyfill });
}
