import { z } from 'zod';
import { createEmitter } from './createEmitter';
import type { PushMessage, PushService } from './pushService';

const INITIAL_RETRY_DELAY_MS = 1_000;
const MAXIMUM_RETRY_DELAY_MS = 60_000;
/** The server closes with this when the user was removed or the device revoked. */
const ACCESS_REFUSED_CLOSE_CODE = 1008;

const messageSchema = z.object({
  type: z.enum(['ready', 'changes', 'account', 'orders', 'printJobs']),
});

export type PushSocket = Pick<PushService, 'register' | 'onMessage'>;

/** A frame that this version does not understand is ignored, so the server can add types. */
function parseMessage(frame: unknown): PushMessage | undefined {
  try {
    return messageSchema.safeParse(JSON.parse(String(frame))).data;
  } catch {
    return undefined;
  }
}

/** Exponential back-off with jitter, so that devices do not all return to a server at once. */
function getRetryDelay(failureCount: number): number {
  const delay = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAXIMUM_RETRY_DELAY_MS);
  return delay * (0.5 + Math.random() / 2);
}

export function createPushSocket(apiUrl: string): PushSocket {
  const socketUrl = `${apiUrl.replace(/^http/, 'ws')}/sync/socket`;
  const messages = createEmitter<PushMessage>();

  const register: PushSocket['register'] = getAccessToken => {
    let socket: WebSocket | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let failureCount = 0;
    let isRegistered = true;

    function scheduleReconnect() {
      if (isRegistered) {
        retryTimer = setTimeout(() => void connect(), getRetryDelay(failureCount++));
      }
    }

    async function connect() {
      // A token that cannot be refreshed now, for example offline, is retried like a lost socket.
      const accessToken = await getAccessToken().catch(() => null);
      if (accessToken === null || !isRegistered) {
        scheduleReconnect();
        return;
      }
      socket = new WebSocket(socketUrl);
      // The token travels in the first frame because URLs reach access logs.
      socket.onopen = () => socket?.send(JSON.stringify({ accessToken }));
      socket.onmessage = event => {
        const message = parseMessage(event.data);
        if (message) {
          failureCount = 0;
          messages.emit(message);
        }
      };
      socket.onclose = event => {
        if (event.code === ACCESS_REFUSED_CLOSE_CODE) messages.emit({ type: 'account' });
        scheduleReconnect();
      };
    }

    void connect();
    return () => {
      isRegistered = false;
      clearTimeout(retryTimer);
      socket?.close();
    };
  };

  return { register, onMessage: messages.subscribe };
}
