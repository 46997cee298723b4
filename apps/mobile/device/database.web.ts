import { createStore, type UseStore } from 'idb-keyval';

/** Holds values and files alike, so that removing a user's keys removes the files too. */
export const database = createStore('habit-dashboard', 'values');

/** For writes. Left to itself, a browser reports one as done before it has reached the disk. */
export const durably: UseStore = (mode, work) =>
  database('readonly', ({ name, transaction }) =>
    work(transaction.db.transaction(name, mode, { durability: 'strict' }).objectStore(name)),
  );
