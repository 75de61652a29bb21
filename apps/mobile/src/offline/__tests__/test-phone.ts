import { randomUUID } from 'node:crypto';
import { createApi } from '@roundbook/contract';
import { FakeApi } from '@roundbook/test/fake-api/fake-api';
import { MemoryDevice } from '@roundbook/test/support/memory-device';
import { openOffline } from '../open-offline';
import { inQueueOrder } from '../queue/pending-op';
import { jobOf } from '../work/overlay';

export const quiet = () => new Promise((resolve) => setImmediate(resolve));

export const content = (parts = {}) => ({ values: {}, photos: {}, signatures: {}, notes: 'Done', ...parts });

/** The real queue on a device in memory, against the fake API. Timers fire only when told to. */
export class TestPhone {
  fake = new FakeApi();
  device = new MemoryDevice();
  user = this.fake.addUser();
  token = this.fake.openSession(this.user);
  clockErrorMs = 0;
  timers = new Set();
  answered = [];
  app;
  /** Stands between the app and the fake. */
  link = (_request, deliver) => deliver();

  async openTab() {
    const after = (ms, run) => {
      const timer = { ms, run };
      this.timers.add(timer);
      return () => this.timers.delete(timer);
    };
    const ports = {
      api: createApi(async (request) => this.link(request, () => this.fake.carry(request, this.token))),
      storage: this.device.storage,
      files: this.device.files,
      clock: { now: () => Date.parse(this.fake.now) + this.clockErrorMs, after },
      newId: randomUUID,
    };
    return openOffline(this.user, ports, (ops) => this.answered.push(...ops));
  }

  async launch() {
    this.app?.close();
    this.app = await this.openTab();
    await this.sync();
  }

  async signIn(user = this.user) {
    this.app?.close();
    this.user = user;
    this.token = this.fake.openSession(user);
    await this.launch();
  }

  async sync() {
    await this.app.sync();
    await quiet();
  }

  async reconnect() {
    this.fake.offline = false;
    await this.sync();
  }

  async fireTimers() {
    await quiet();
    for (const { run } of [...this.timers]) run();
    await quiet();
  }

  takePhoto() {
    return this.app.photos.keep('data:image/jpeg;base64,/9j/');
  }

  get ops() {
    return inQueueOrder(this.app.mirror.getState().ops);
  }

  job({ visitId }) {
    return jobOf(this.app.mirror.getState(), visitId);
  }
}
