import type { CheckIn } from '@habit/core';
import { stringify } from 'csv-stringify/sync';
import type { Context } from '../context';
import { invalid } from '../http/errors';
import { listRecords } from '../sync/list-records';

/** Some spreadsheets end at 1,024 columns. */
const MAX_AREA_COLUMNS = 1000;

const SCORED_AREAS_SQL = `select id, coalesce(name, id::text) as name
  from (select distinct (jsonb_array_elements(scores) ->> 'areaId')::uuid as id
    from check_ins where user_id = $1 and deleted_at is null) scored
  left join (select id, name, "order" from areas where user_id = $1) named using (id)
  order by "order", id limit ${MAX_AREA_COLUMNS + 1}`;
const TRIGGERS_SQL = 'select id, name from triggers where user_id = $1';
const RULES_SQL = 'select id, text as name from rules where user_id = $1';

type Cell = string | number | undefined;
type Names = ReadonlyMap<string, string>;

/** Where the list separator is a semicolon, a spreadsheet may start a cell after one, or after a line break. */
function withoutInnerFormulas(text: string): string {
  return text.replace(/([\n;\t] *)([=+@-])/g, "$1'$2");
}

function csvLines(rows: Cell[][], bom = false): string {
  return stringify(rows, {
    bom,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
    cast: { string: withoutInnerFormulas },
  });
}

function rowOf(checkIn: CheckIn, names: Record<'areas' | 'triggers' | 'rules', Names>): Cell[] {
  const scores = new Map(checkIn.scores.map(({ areaId, score }) => [areaId, score]));
  const rulesThatWere = (kept: boolean): string[] =>
    checkIn.rules
      .filter((rule) => rule.kept === kept)
      .map(({ ruleId }) => names.rules.get(ruleId) ?? ruleId);
  const lists = [
    checkIn.wins,
    checkIn.mistakes,
    checkIn.triggerIds.map((id) => names.triggers.get(id) ?? id),
    rulesThatWere(true),
    rulesThatWere(false),
  ];
  return [
    checkIn.date,
    checkIn.overallScore,
    checkIn.mood,
    ...[...names.areas.keys()].map((id) => scores.get(id)),
    ...lists.map((lines) => lines.join('\n')),
  ];
}

/** One row per check-in, newest first, with a column for every area that was ever scored. */
export async function checkInsAsCsv(
  context: Context,
  userId: string,
): Promise<AsyncIterable<string>> {
  async function namesFrom(sql: string): Promise<Names> {
    const rows = await context.database.query<{ id: string; name: string }>(sql, [userId]);
    return new Map(rows.map(({ id, name }) => [id, name]));
  }
  const areas = await namesFrom(SCORED_AREAS_SQL);
  if (areas.size > MAX_AREA_COLUMNS)
    throw invalid({
      message: `Over ${MAX_AREA_COLUMNS} areas don't fit a spreadsheet; export everything instead`,
    });
  const names = {
    areas,
    triggers: await namesFrom(TRIGGERS_SQL),
    rules: await namesFrom(RULES_SQL),
  };

  return (async function* () {
    const lists = ['Wins', 'Mistakes', 'Triggers', 'Rules kept', 'Rules broken'];
    yield csvLines([['Date', 'Overall score', 'Mood', ...areas.values(), ...lists]], true);
    let cursor: string | undefined;
    do {
      const { items, nextCursor } = await listRecords(context, userId, 'checkIns', cursor);
      yield csvLines((items as CheckIn[]).map((checkIn) => rowOf(checkIn, names)));
      cursor = nextCursor ?? undefined;
    } while (cursor);
  })();
}
