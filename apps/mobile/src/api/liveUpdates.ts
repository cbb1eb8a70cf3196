import ReconnectingWebSocket from 'partysocket/ws';
import { z } from 'zod';

import type { Credentials } from './apiClient';
import { installMessageEvent } from './liveUpdatesPolyfill';
import type { ApiSchemas } from './types';
import type { Services } from '../services/services';

const INVALID_SESSION_CLOSE_CODE = 4401;
const CONNECTION_TIMEOUT_MS = 20_000;
const MIN_RECONNECTION_DELAY_MS = 1000;
const MAX_RECONNECTION_DELAY_MS = 60_000;
/** Spreads the reconnections of all phones after a server restart. */
const RECONNECTION_JITTER_MS = 4000;

type Topic = ApiSchemas['SocketTopic'];

const serverMessageSchema: z.ZodType<ApiSchemas['SocketServerMessage']> = z.union([
  z.object({ type: z.literal('ready') }),
  z.object({ type: z.literal('invalidate'), topic: z.enum(['quota', 'entitlement', 'backup']) }),
]);

interface Options {
  services: Pick<Services, 'apiTransport' | 'network' | 'system'>;
  credentials: Credentials;
  onInvalidate(topic: Topic): void;
  /** Called with the token that the server refused. */
  onInvalidSession(token: string): void;
}

/** Returns the topics that messageText invalidates: none for a message of an unknown format. */
function parseTopics(messageText: string): Topic[] {
  try {
    const message = serverMessageSchema.parse(JSON.parse(messageText));
    // Messages are lost while disconnected. The quota response includes the entitlement.
    return message.type === 'ready' ? ['quota', 'backup'] : [message.topic];
  } catch {
    return [];
  }
}

function openSocket({
  services: { apiTransport },
  credentials: { installId, token },
  onInvalidate,
  onInvalidSession,
}: Options): ReconnectingWebSocket {
  const url = `${apiTransport.baseUrl.replace(/^http/, 'ws')}/ws`;
  const socket = new ReconnectingWebSocket(url, null, {
    WebSocket: apiTransport.WebSocket,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    minReconnectionDelay: MIN_RECONNECTION_DELAY_MS + Math.random() * RECONNECTION_JITTER_MS,
    maxReconnectionDelay: MAX_RECONNECTION_DELAY_MS,
    reconnectionDelayGrowFactor: 2,
    shouldReconnectOnClose: ({ code }) => code !== INVALID_SESSION_CLOSE_CODE,
  });
  const authentication: ApiSchemas['SocketAuthentication'] = {
    type: 'authenticate',
    installId,
    token: token ?? undefined,
  };

  socket.onopen = () => socket.send(JSON.stringify(authentication));
  socket.onmessage = ({ data }) => parseTopics(data).forEach((topic) => onInvalidate(topic));
  socket.onclose = ({ code }) => {
    if (code === INVALID_SESSION_CLOSE_CODE && token !== null) onInvalidSession(token);
  };
  return socket;
}

/** Keeps a socket open while the app is online and in the foreground. Returns the function that stops. */
export function startLiveUpdates(options: Options): () => void {
  const { network, system } = options.services;
  const conditions = { isForeground: true, isOnline: true };
  installMessageEvent();
  let socket: ReconnectingWebSocket | null = openSocket(options);

  function updateConditions(changes: Partial<typeof conditions>): void {
    Object.assign(conditions, changes);
    socket?.close();
    socket = conditions.isForeground && conditions.isOnline ? openSocket(options) : null;
  }

  const unsubscribeFromNetwork = network.subscribe((isOnline) => updateConditions({ isOnline }));
  const unsubscribeFromForeground = system.subscribeToForeground((isForeground) =>
    updateConditions({ isForeground }),
  );
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
    socket?.close();
  };
}
