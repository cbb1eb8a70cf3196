/** The address of the API and the network primitives that reach it. */
export interface ApiTransport {
  /** Origin and optional path prefix, without a trailing slash. */
  baseUrl: string;
  fetch(request: Request): Promise<Response>;
  WebSocket: typeof WebSocket;
}
