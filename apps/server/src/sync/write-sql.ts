import type { Kind } from '@habit/core';
import { recordSql, selectAcross } from './record-sql';

/** The rows that count against a limit are read along with the ones being written. */
const TAKES_A_SLOT: Partial<Record<Kind, string>> = { areas: 'not archived', rules: 'active' };

/** Builds each statement once: its text is long, and is the key of its prepared plan. */
function perKinds(build: (kinds: Kind[]) => string): (kinds: Kind[]) => string {
  const built = new Map<string, string>();
  return (kinds) => {
    const key = kinds.join();
    if (!built.has(key)) built.set(key, build(kinds));
    return built.get(key)!;
  };
}

/** Takes the user's id, then the ids wanted of each kind. */
export const snapshotSql = perKinds((kinds) => {
  const rows = selectAcross(kinds, (kind, index) =>
    kind in TAKES_A_SLOT
      ? `and (id = any($${index + 2}) or deleted_at is null and ${TAKES_A_SLOT[kind]})`
      : `and id = any($${index + 2})`,
  );
  return `select json_build_object('revision', revision, 'proExpiresAt', pro_expires_at,
    'stored', (select coalesce(json_agg(found), '[]') from (${rows}) found)) as snapshot from users where id = $1`;
});

/** Takes the user's id, the revision that was read, the new one, then the rows of each kind as JSON. */
export const commitSql = perKinds((kinds) => {
  const upserts = kinds.map(
    (kind, index) => `"${kind}" as (${recordSql[kind].upsert(`$${index + 4}`)})`,
  );
  return `with account as (update users set revision = $3 where id = $1 and revision = $2 returning id),
    ${upserts.join(', ')} select id from account`;
});
