import { DAY_MS } from '@habit/core';
import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { serverForFile } from './support';

const NOT_PERSONAL = ['deleted_accounts', 'scheduled_periods', 'secrets'];
const NOT_EXPORTED = ['mail_tokens', 'rate_limits', 'sessions'];
const HIDDEN_COLUMN =
  /_hash$|^(epoch|revision|claim|recipient|reported|user_id|author_id|reporter_id)$/;

const server = await serverForFile();
const { query } = server.context.database;
const camelCase = (name) => name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());
let tables;

/** Read from the standard views, which the export doesn't use. */
async function readTables() {
  const columns = await query(
    `select table_name as "table", column_name as name, udt_name as type,
      (select target.table_name from information_schema.key_column_usage source
        join information_schema.referential_constraints using (constraint_name)
        join information_schema.table_constraints target on target.constraint_name = unique_constraint_name
        where source.table_name = own.table_name and source.column_name = own.column_name) as parent
    from information_schema.columns own where table_schema = 'public' order by ordinal_position`,
    [],
  );
  const found = {};
  for (const column of columns) (found[column.table] ??= []).push(column);
  return found;
}

const personalTables = () => Object.keys(tables).filter((name) => !NOT_PERSONAL.includes(name));

/** Gives the member one row in every table. Each text carries `mark`; a second person in a row is `other`. */
async function fillEveryTable(member, mark, other) {
  const rows = { users: { id: member.id } };
  const imageId = randomUUID();
  const fixed = {
    goals: { image_path: `images/${imageId}`, deleted_at: null },
    images: { id: imageId },
  };
  const samples = {
    bool: false,
    date: '2027-01-06',
    jsonb: [],
    timestamptz: server.stamp(DAY_MS),
    bytea: '\\x01ff',
  };

  async function fill(table) {
    if (rows[table]) return rows[table];
    const row = {};
    const people = [member.id, other.id];
    for (const { name, type, parent } of tables[table]) {
      if (parent === 'users') row[name] = people.shift();
      else if (parent) row[name] = (await fill(parent)).id;
      else if (type === 'text') row[name] = `${mark} ${table}.${name}`;
      else if (type === 'uuid') row[name] = randomUUID();
      else row[name] = type.startsWith('_') ? [] : (samples[type] ?? 1);
    }
    rows[table] = { ...row, ...fixed[table] };
    await query(
      `insert into "${table}" select * from json_populate_record(null::"${table}", $1::text::json)`,
      [JSON.stringify(rows[table])],
    );
    return rows[table];
  }

  for (const table of personalTables()) await fill(table);
  return rows;
}

/** A member, and a stranger whose rows point at them, as a block does. */
async function twoFullAccounts() {
  const [member, stranger, third] = [
    await server.addMember(),
    await server.addMember(),
    await server.addMember(),
  ];
  await fillEveryTable(stranger, `foreign ${stranger.id}`, member);
  return { member, stranger, rows: await fillEveryTable(member, `own ${member.id}`, third) };
}

async function tablesHolding(text) {
  const holding = [];
  for (const table of Object.keys(tables).sort()) {
    const found = await query(`select from "${table}" stored where strpos(stored::text, $1) > 0`, [
      text,
    ]);
    if (found.length > 0) holding.push(table);
  }
  return holding;
}

beforeAll(async () => {
  // Stands for a table of the future, which no code knows.
  await query(
    'create table added_later (id uuid primary key, user_id uuid references users on delete cascade, private_note text, code_hash text)',
    [],
  );
  tables = await readTables();
});

test('every table is tied to a user, or is known to hold nothing personal', () => {
  const untied = Object.keys(tables).filter(
    (name) => !tables[name].some(({ parent }) => parent === 'users'),
  );
  expect(untied.sort()).toEqual([...NOT_PERSONAL, 'users'].sort());
});

test('the export has every column of every table, and no secret or other person', async () => {
  const { member, stranger, rows } = await twoFullAccounts();
  const { user, exportedAt, ...lists } = (await member.get('/me/export')).body;
  const exported = { ...lists, users: [user] };
  const expected = personalTables().filter((name) => !NOT_EXPORTED.includes(name));
  expect(Object.keys(exported).sort()).toEqual(expected.map(camelCase).sort());

  for (const table of expected) {
    const shown = tables[table].filter(({ name }) => !HIDDEN_COLUMN.test(name));
    const valueOf = ({ name, type }) => (type === 'bytea' ? 'Af8=' : rows[table][name]);
    expect(exported[camelCase(table)].map(Object.keys), table).toEqual([
      shown.map(({ name }) => camelCase(name)),
    ]);
    if (table !== 'users')
      expect(Object.values(exported[camelCase(table)][0]), table).toEqual(shown.map(valueOf));
  }
  expect(user).toMatchObject({ id: member.id, email: member.email });
  expect(JSON.stringify(exported)).not.toMatch(new RegExp(`argon2|_hash|foreign|${stranger.id}`));
});

test("deletion empties every table of the account, and leaves other people's rows", async () => {
  const { member, stranger } = await twoFullAccounts();
  const [mark, strangersMark] = [member, stranger].map(({ id }) => id.slice(0, 8));
  expect(await tablesHolding(member.id)).toEqual(personalTables().sort());

  await server.api.post('/auth/magic', { email: member.email });
  expect((await member.delete('/me')).status).toBe(204);
  // The member's id, address and texts all contain the mark.
  expect(await tablesHolding(mark)).toEqual(['deleted_accounts']);
  const withoutTheirBlock = personalTables().filter((name) => name !== 'blocks');
  expect(await tablesHolding(strangersMark)).toEqual(withoutTheirBlock.sort());
});
