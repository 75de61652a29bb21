import {
  LIVE_HEARTBEAT_MS,
  LIVE_UNAUTHENTICATED,
  liveMessage,
  TOPICS,
  type Topic,
} from '@roundbook/contract';

const SILENCE_LIMIT_MS = 2 * LIVE_HEARTBEAT_MS;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export interface LiveListener {
  onConnected(connected: boolean): void;
  onChanged(topics: readonly Topic[]): void;
  onRefused(): void;
}

/** Keeps a WebSocket open until the returned function is called. */
export function openLiveConnection(url: string, token: string, listener: LiveListener): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failures = 0;

  function after(delayMs: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function disconnect(): void {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    listener.onConnected(false);
  }

  function reconnect(): void {
    disconnect();
    const backOffMs = Math.min(FIRST_RETRY_MS * 2 ** failures++, LONGEST_RETRY_MS);
    // Spread out, so that a restarted server does not get every app back at once.
    after(backOffMs * (0.5 + Math.random() / 2), connect);
  }

  function connect(): void {
    let greeted = false;
    socket = new WebSocket(url);
    after(SILENCE_LIMIT_MS, reconnect);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onclose = ({ code }) => {
      reconnect();
      if (code === LIVE_UNAUTHENTICATED) listener.onRefused();
    };
    socket.onmessage = ({ data }) => {
      after(SILENCE_LIMIT_MS, reconnect);
      if (!greeted) {
        greeted = true;
        failures = 0;
        listener.onConnected(true);
        // Anything may have changed while nobody was listening.
        listener.onChanged(TOPICS);
      }
      const message = liveMessage.safeParse(JSON.parse(data)).data;
      if (message?.type === 'changed') listener.onChanged(message.topics);
    };
  }

  connect();
  return disconnect;
}
