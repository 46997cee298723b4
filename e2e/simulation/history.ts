import { DAY_MS, HOUR_MS, MINUTE_MS, type PullPage } from '@habit/core';
import type { TestServer } from '@habit/server/testing/test-server';
import { isDeepStrictEqual } from 'node:util';
import { openRecordStore, type RecordStore } from '../../apps/mobile/data/store/record-store';
import { syncOnce } from '../../apps/mobile/data/sync/sync-pass';
import { backUp } from './backup';
import { connect, type Post } from './connection';
import { Disk, Killed } from './disk';
import { Ledger } from './ledger';
import { Random } from './random';
import { actAsUser } from './user-actions';

const STEPS = 30;
/** Histories run over the end of a month, where records pass from one stored value to the next. */
const START = Date.parse('2027-01-30T18:00:00Z');
const SKEWS = [0, 40_000, 10 * MINUTE_MS, 3 * HOUR_MS, 9 * HOUR_MS];
const PAUSES = [1, 1000, 20_000, 10 * MINUTE_MS, 30 * MINUTE_MS, 2 * HOUR_MS, 9 * HOUR_MS];

class Lost extends Error {}

interface Device {
  disk: Disk;
  skew: number;
  tabCount: number;
  running?: { life: number; tabs: RecordStore[] };
}

/** One account on three devices, one with two tabs, through a run of ordinary use and bad luck. */
class History {
  now = START;
  private serial = 0;
  private readonly ledger = new Ledger();
  private readonly syncing = new Set<RecordStore>();
  /** Requests that are still on their way, or will arrive a second time. */
  private readonly stragglers: (() => Promise<unknown>)[] = [];
  private readonly devices: Device[];
  /** Never both: a record that is gone from the server and from its device is gone. */
  private readonly disaster: 'restores' | 'damage';
  private restore?: () => Promise<void>;

  constructor(
    private readonly server: TestServer,
    private readonly userId: string,
    private readonly post: Post,
    private readonly random: Random,
  ) {
    this.devices = [1, 1, 2].map((tabCount) => ({ disk: new Disk(), skew: this.skew(), tabCount }));
    this.disaster = random.pick(['restores', 'damage']);
  }

  async run(): Promise<string[]> {
    for (let step = 0; step < STEPS; step++) {
      if (this.random.chance(0.1)) await this.strike();
      await this.step();
    }
    for (const deliver of this.stragglers) await deliver();
    return this.settle();
  }

  private skew(): number {
    return this.random.pick(SKEWS) * this.random.pick([1, -1]);
  }

  private async tabsOf(device: Device): Promise<RecordStore[]> {
    const { disk, tabCount } = device;
    if (device.running?.life !== disk.life) {
      const running = { life: disk.life, tabs: [] };
      while (running.tabs.length < tabCount)
        running.tabs.push(
          await openRecordStore(disk.open(), this.userId, () => this.now + device.skew),
        );
      device.running = running;
    }
    return device.running.tabs;
  }

  private async step(device = this.random.pick(this.devices)): Promise<void> {
    const { random, ledger, stragglers } = this;
    this.now += random.pick(PAUSES);
    if (stragglers.length > 0 && random.chance(0.2))
      await stragglers.splice(random.below(stragglers.length), 1)[0]();
    if (random.chance(0.12)) device.disk.killAfter(random.below(6), random.chance(0.5));
    try {
      const store = random.pick(await this.tabsOf(device));
      const clocks = { now: this.now, deviceNow: this.now + device.skew };
      if (random.chance(0.3) && !this.syncing.has(store)) await this.sync(device, store);
      else await actAsUser({ store, random, ledger, ...clocks, serial: ++this.serial });
    } catch (error) {
      if (!(error instanceof Killed || error instanceof Lost)) throw error;
    }
    // Lets the other tab hear of it, and writes that nobody waits for finish.
    await new Promise(setImmediate);
  }

  private async sync(device: Device, store: RecordStore): Promise<void> {
    const { random } = this;
    const meanwhile = async (): Promise<void> => {
      if (random.chance(0.12)) await this.step(random.chance(0.6) ? device : undefined);
    };
    const unreliably = async (path: string, body: object): Promise<never> => {
      const deliver = (): Promise<never> => this.post(path, body);
      if (random.chance(0.12)) this.stragglers.push(deliver);
      if (random.chance(0.08)) throw new Lost();
      await meanwhile();
      const answer = await deliver();
      await meanwhile();
      if (random.chance(0.08)) throw new Lost();
      return answer;
    };
    this.syncing.add(store);
    await syncOver(store, unreliably).finally(() => this.syncing.delete(store));
  }

  /** A restore, a damaged value, or a clock that is set. */
  private async strike(): Promise<void> {
    const device = this.random.pick(this.devices);
    const stored = [...device.disk.values];
    if (this.random.chance(0.3)) {
      // When a write was made can't be known if the clock is set again before it is first sent.
      if (!stored.some(([, text]) => text.includes('"unchecked"'))) device.skew = this.skew();
    } else if (this.disaster === 'restores') {
      if (this.restore) await this.restore();
      else this.restore = await backUp(this.server, this.userId);
    } else {
      const replaceable = stored.filter(([, text]) => !text.includes('"unsent"'));
      if (replaceable.length === 0) return;
      const [key, text] = this.random.pick(replaceable);
      device.disk.kill();
      device.disk.values.set(key, text.slice(0, this.random.below(text.length)));
    }
  }

  /** The bad luck ends. Each device syncs until it has heard from the others, and all must then agree. */
  private async settle(): Promise<string[]> {
    this.now += HOUR_MS;
    for (const { disk } of this.devices) disk.kill();
    for (const device of [...this.devices, ...this.devices.slice(0, -1)])
      await syncOver((await this.tabsOf(device))[0], this.post);
    await new Promise(setImmediate);

    const { items }: PullPage = await this.post('/sync/pull', {});
    const onServer = new Map(items.map(({ kind, record }) => [`${kind}/${record.id}`, record]));
    const faults = this.ledger.faultsIn(onServer);
    const wanted = new Map([...onServer].map(([key, record]) => [key, { record }]));
    for (const [index, device] of this.devices.entries()) {
      for (const store of await this.tabsOf(device)) {
        await store.loadHistory();
        const held = entriesOf(store);
        for (const key of new Set([...wanted.keys(), ...held.keys()]))
          if (!isDeepStrictEqual(held.get(key), wanted.get(key)))
            faults.push(`Differs: ${key} on device ${index} is ${JSON.stringify(held.get(key))}`);
      }
    }
    return faults;
  }
}

function entriesOf(store: RecordStore): Map<string, object> {
  return new Map(
    Object.entries(store.state.getState().buckets).flatMap(([name, bucket]) =>
      Object.entries(bucket).map(([id, entry]) => [`${name.split('/')[0]}/${id}`, entry]),
    ),
  );
}

function syncOver(store: RecordStore, post: Post): Promise<void> {
  return syncOnce(store, {
    pull: (cursor) => post('/sync/pull', { cursor }),
    push: async (writes) => (await post('/sync/push', { writes })).results,
  });
}

/** Returns the promises that were broken. The server's clock is the history's while it runs. */
export async function runHistory(server: TestServer, seed: number): Promise<string[]> {
  const member = await server.addMember();
  // Issued late enough to outlast the history.
  server.context.now = () => START + 365 * DAY_MS;
  const post = connect(server.address, await member.accessToken());
  const history = new History(server, member.id, post, new Random(seed));
  server.context.now = () => history.now;
  return history.run();
}
