import { availableParallelism } from 'node:os';
import { LIMITS, type Position } from '@roundbook/domain';
import type { Actor } from '@valhallajs/valhallajs';
import { createLane, type Lane } from './lane';
import { valhallaConfig } from './valhalla-config';

type Call = <Result>(request: (actor: Actor) => Promise<Result>) => Promise<Result>;

/** Valhalla behind two queues, so that a leg never waits for a matrix. */
export interface Engine {
  quick: Call;
  bulk: Call;
  /** Refuses what is still queued, and waits for what is running. */
  close(): Promise<void>;
}

// Valhalla runs on libuv's threads, which passwords, images and compression need too: one stays free.
const poolThreads = Number(process.env.UV_THREADPOOL_SIZE) || 4;
const quickLane = createLane(Math.max(1, poolThreads - 1));
const bulkShare = createLane(Math.max(1, Math.min(poolThreads - 2, availableParallelism())));
const bulkLane: Lane = (task) => bulkShare(() => quickLane(task));

// The addon keys its threads' state by an actor's address, so a collected actor's would pass to the next.
const actors = new Map<string, Promise<Actor>>();

function actorFor(tileDir: string): Promise<Actor> {
  const actor =
    actors.get(tileDir) ??
    import('@valhallajs/valhallajs').then((valhalla) => new valhalla.Actor(valhallaConfig(tileDir)));
  actors.set(tileDir, actor);
  return actor;
}

export function openEngine(tileDir: string): Engine {
  const pending = new Set<Promise<unknown>>();
  let closed = false;

  function callIn(lane: Lane): Call {
    return (request) => {
      const result = lane(async () => {
        if (closed) throw new Error('The road data is closed');
        return request(await actorFor(tileDir));
      }).finally(() => pending.delete(result));
      pending.add(result);
      return result;
    };
  }

  return {
    quick: callIn(quickLane),
    bulk: callIn(bulkLane),
    async close() {
      closed = true;
      await Promise.allSettled(pending);
    },
  };
}

export function toLocation({ lat, lng }: Position, withinMetres: number = LIMITS.roadSnapMetres): object {
  return { lat, lon: lng, search_cutoff: withinMetres };
}
