import type { AnyRecord } from '@habit/core';
import { MAX_ROUND_TRIP_MS } from '../../apps/mobile/data/sync/sync-pass';

/** Each of two devices can misjudge the server's clock by a round trip. */
const CLOCK_DOUBT_MS = 2 * MAX_ROUND_TRIP_MS;

/** The parts of a record that are written apart from each other, and how to read each. */
const PARTS = {
  content: (record) => record.wins?.[0] ?? record.name ?? record.done,
  order: (record) => record.order,
  deleted: (record) => record.deletedAt !== null,
};

export interface Attempt {
  /** `kind/id` */
  key: string;
  part: keyof typeof PARTS;
  value: unknown;
  /** By the true clock. A write that only fills a gap has no time: anything deliberate is later. */
  at?: number;
  /** The value that it was written over, where that names one write. */
  over?: unknown;
  /** For a check-in, the one that its form was filled from. */
  basedOn?: unknown;
  /** The app showed it as saved. One that a kill cut short may stand or not. */
  saved?: boolean;
}

function isSurelyLater(a: Attempt, b: Attempt): boolean {
  if (a.at === undefined) return false;
  return b.at === undefined || a.at > b.at + CLOCK_DOUBT_MS || a.over === b.value;
}

/** What the users did, written down apart from the code under test, and the promises that follow. */
export class Ledger {
  readonly attempts: Attempt[] = [];

  async record(attempts: Attempt[], save: () => Promise<void>): Promise<void> {
    this.attempts.push(...attempts);
    await save();
    for (const attempt of attempts) attempt.saved = true;
  }

  /** What is wrong with the records that the server ended with. */
  faultsIn(records: Map<string, AnyRecord>): string[] {
    return this.attempts
      .filter(({ saved }) => saved)
      .flatMap((write) => [...this.lost(write, records), ...this.unkept(write, records)]);
  }

  private lost(write: Attempt, records: Map<string, AnyRecord>): string[] {
    const { key, part } = write;
    const record = records.get(key);
    const standing = record && PARTS[part](record);
    const stands = this.attempts.some(
      (other) =>
        other.key === key &&
        other.part === part &&
        other.value === standing &&
        !isSurelyLater(write, other),
    );
    return stands ? [] : [`Lost: ${key} ${part} was saved as ${write.value} but is ${standing}`];
  }

  /** A check-in may vanish only into one whose writer had it on the screen. */
  private unkept({ key, part, value }: Attempt, records: Map<string, AnyRecord>): string[] {
    if (!key.startsWith('checkIns/') || part !== 'content') return [];
    const kept = [...records.values()].filter((record) => 'wins' in record).map(PARTS.content);
    const livesOn = (version: unknown): boolean =>
      kept.includes(version) ||
      this.attempts.some(({ basedOn, value: next }) => basedOn === version && livesOn(next));
    return livesOn(value) ? [] : [`Not kept: ${key} ${value} was replaced unseen`];
  }
}
