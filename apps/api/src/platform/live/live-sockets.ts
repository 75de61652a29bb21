import type { Server } from 'node:http';
import {
  API_PREFIX,
  LIVE_HEARTBEAT_MS,
  LIVE_PATH,
  LIVE_UNAUTHENTICATED,
  liveGreeting,
  TOPICS,
  type LiveMessage,
} from '@roundbook/contract';
import { indexById, OFFICE, type Role } from '@roundbook/domain';
import { WebSocketServer, type RawData, type WebSocket } from 'ws';
import type { Services } from '../context';
import { inCompanyTransaction } from '../database/company-db';
import { isOutage } from '../database/explain-failure';
import { authenticate, companyIdOf, liveSessions } from '../sessions';
import { declineUpgrade } from './decline-upgrade';
import type { Hint, HintListener } from './hint-bus';

interface Subscriber {
  socket: WebSocket;
  sessionId: string;
  userId: string;
  role: Role;
}

const GREETING_MS = 10_000;
const TRY_AGAIN_LATER = 1013;

function send({ socket }: Subscriber, message: LiveMessage): void {
  socket.send(JSON.stringify(message));
}

/** The open apps of this process. Each is told which topics to refetch, and never sent data. */
export class LiveSockets implements HintListener {
  private readonly sockets = new WebSocketServer({
    noServer: true,
    path: API_PREFIX + LIVE_PATH,
    maxPayload: 1024,
  });
  private readonly byCompany = new Map<string, Set<Subscriber>>();
  private readonly awaitingPong = new WeakSet<WebSocket>();
  private readonly heartbeat = setInterval(() => this.beat(), LIVE_HEARTBEAT_MS).unref();

  constructor(
    server: Server,
    private readonly services: Services,
  ) {
    server.on('upgrade', (request, stream, head) => {
      if (request.headers.upgrade?.toLowerCase() !== 'websocket')
        declineUpgrade(server, request, stream, head);
      else this.sockets.handleUpgrade(request, stream, head, (socket) => this.welcome(socket));
    });
  }

  onHint({ companyId, topics, technicianIds }: Hint): void {
    const concerned = new Set(technicianIds);
    for (const subscriber of this.byCompany.get(companyId) ?? []) {
      if (OFFICE.includes(subscriber.role) || concerned.has(subscriber.userId)) {
        send(subscriber, { type: 'changed', topics: [...topics] });
      }
    }
    if (topics.includes('users')) this.dropEndedSessions(companyId);
  }

  onGap(): void {
    this.sendToAll({ type: 'changed', topics: [...TOPICS] });
  }

  close(): void {
    clearInterval(this.heartbeat);
    this.sockets.close();
    for (const socket of this.sockets.clients) socket.terminate();
  }

  private welcome(socket: WebSocket): void {
    const patience = setTimeout(() => socket.close(TRY_AGAIN_LATER), GREETING_MS);
    socket.on('close', () => clearTimeout(patience));
    socket.on('error', () => socket.terminate());
    socket.on('pong', () => this.awaitingPong.delete(socket));
    socket.once('message', (greeting) => {
      clearTimeout(patience);
      this.subscribe(socket, greeting).catch((error: unknown) =>
        socket.close(isOutage(error) ? TRY_AGAIN_LATER : LIVE_UNAUTHENTICATED),
      );
    });
  }

  private async subscribe(socket: WebSocket, greeting: RawData): Promise<void> {
    const { token } = liveGreeting.parse(JSON.parse(String(greeting)));
    const { pool, clock } = this.services;
    const { id, user, company } = await inCompanyTransaction(pool, companyIdOf(token), (db) =>
      authenticate(db, token, clock()),
    );
    if (socket.readyState !== socket.OPEN) return;
    const subscriber = { socket, sessionId: id, userId: user.id, role: user.role };
    const colleagues = this.byCompany.get(company.id) ?? new Set();
    this.byCompany.set(company.id, colleagues.add(subscriber));
    socket.on('close', () => colleagues.delete(subscriber));
    send(subscriber, { type: 'ready' });
  }

  private sendToAll(message: LiveMessage): void {
    for (const subscribers of this.byCompany.values()) subscribers.forEach((each) => send(each, message));
  }

  private beat(): void {
    for (const socket of this.sockets.clients) {
      if (this.awaitingPong.has(socket)) socket.terminate();
      else socket.ping();
      this.awaitingPong.add(socket);
    }
    this.sendToAll({ type: 'ready' });
    for (const companyId of this.byCompany.keys()) this.dropEndedSessions(companyId);
  }

  private dropEndedSessions(companyId: string): void {
    const subscribers = [...(this.byCompany.get(companyId) ?? [])];
    if (subscribers.length === 0) return;
    const { pool, clock, inBackground } = this.services;
    const ids = subscribers.map(({ sessionId }) => sessionId);
    inBackground(async () => {
      const sessions = indexById(
        await inCompanyTransaction(pool, companyId, (db) => liveSessions(db, ids, clock())),
      );
      for (const subscriber of subscribers) {
        const session = sessions.get(subscriber.sessionId);
        if (session) subscriber.role = session.role;
        else subscriber.socket.close(LIVE_UNAUTHENTICATED);
      }
    });
  }
}
