import type { TestServer } from '@habit/server/testing/test-server';

const TABLES = [
  'areas',
  'triggers',
  'tasks',
  'task_completions',
  'check_ins',
  'replaced_check_ins',
];

const BACK_UP = `select revision, ${TABLES.map(
  (table) => `(select json_agg(row)::text from ${table} row where user_id = $1) as ${table}`,
).join(', ')} from users where id = $1`;

/** Copies one account's rows. Returns the way to put them back, under a new epoch as a restore does. */
export async function backUp(
  { context }: TestServer,
  userId: string,
): Promise<() => Promise<void>> {
  const [copy] = await context.database.query<Record<string, string>>(BACK_UP, [userId]);
  return () =>
    context.database.transaction(async (query) => {
      for (const table of TABLES) {
        await query(`delete from ${table} where user_id = $1`, [userId]);
        if (copy[table])
          await query(
            `insert into ${table} select * from json_populate_recordset(null::${table}, $1::text::json)`,
            [copy[table]],
          );
      }
      await query('update users set revision = $2, epoch = gen_random_uuid() where id = $1', [
        userId,
        copy.revision,
      ]);
    });
}
