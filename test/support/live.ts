import { once } from 'node:events';
import { API_PREFIX, LIVE_PATH, liveMessage, type Topic } from '@roundbook/contract';
import { WebSocket } from 'ws';

export interface LiveConnection {
  /** Every topic announced so far. */
  topics: Topic[];
  /** Resolves once `topic` is among them. */
  heard(topic: Topic): Promise<void>;
  /** Resolves with the close code. */
  closed: Promise<number>;
  close(): void;
}

/** Resolves once the server has accepted the token, or hung up. */
export async function connectLive(serverUrl: string, token: string): Promise<LiveConnection> {
  const socket = new WebSocket(serverUrl + API_PREFIX + LIVE_PATH);
  const topics: Topic[] = [];
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => {
    const message = liveMessage.parse(JSON.parse(String(data)));
    if (message.type === 'changed') topics.push(...message.topics);
  });
  await once(socket, 'open');
  socket.on('error', () => socket.terminate());
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return {
    topics,
    closed,
    close: () => socket.terminate(),
    async heard(topic) {
      while (!topics.includes(topic)) await once(socket, 'message');
    },
  };
}
