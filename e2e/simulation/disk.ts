import type { Storage } from '../../apps/mobile/data/storage';

export class Killed extends Error {}

/** A device's disk in memory. It outlives the app, which can be killed at any write. */
export class Disk {
  readonly values = new Map<string, string>();
  /** While set, writes fail and the app lives on. */
  full = false;
  /** Counts the kills. What was opened before one can do nothing after it. */
  life = 0;
  private fuse?: { writes: number; lands: boolean };
  private watchers = new Map<(key: string) => void, Storage>();

  /** Lets that many writes finish. The next is never reported, whether or not it lands. */
  killAfter(writes: number, lands: boolean): void {
    this.fuse = { writes, lands };
  }

  kill(): void {
    this.life++;
    this.fuse = undefined;
    this.watchers = new Map();
  }

  /** The disk as one tab sees it. */
  open(): Storage {
    const { life } = this;
    const alive = async <Result>(work: () => Result): Promise<Result> => {
      if (life !== this.life) throw new Killed();
      return work();
    };
    const write = (keys: string[], apply: () => void): Promise<void> =>
      alive(() => {
        if (this.full) throw new DOMException('The disk is full', 'QuotaExceededError');
        if (this.fuse?.writes === 0) {
          const { lands } = this.fuse;
          if (lands) apply();
          this.kill();
          throw new Killed();
        }
        apply();
        if (this.fuse) this.fuse.writes--;
        for (const [listener, tab] of this.watchers) if (tab !== storage) keys.forEach(listener);
      });
    const storage: Storage = {
      get: (key) => alive(() => this.values.get(key) ?? null),
      keys: () => alive(() => [...this.values.keys()]),
      update: (key, change) =>
        write([key], () => this.values.set(key, change(this.values.get(key) ?? null))),
      remove: (keys) => write(keys, () => keys.forEach((key) => this.values.delete(key))),
      watch: (listener) => {
        if (life === this.life) this.watchers.set(listener, storage);
        return () => this.watchers.delete(listener);
      },
    };
    return storage;
  }
}
