import type { Kind, RecordOf } from '@habit/core';
import { affirmations } from './schema/affirmations';
import { areas } from './schema/areas';
import { checkIns } from './schema/check-ins';
import { goals } from './schema/goals';
import { profiles } from './schema/profiles';
import { replacedCheckIns } from './schema/replaced-check-ins';
import { rules } from './schema/rules';
import { taskCompletions } from './schema/task-completions';
import { tasks } from './schema/tasks';
import { triggers } from './schema/triggers';

/** The table of each synced entity. A field without a column fails the type check. */
export const recordTables = {
  profiles,
  areas,
  rules,
  triggers,
  tasks,
  goals,
  affirmations,
  taskCompletions,
  replacedCheckIns,
  checkIns,
} satisfies { [K in Kind]: Record<keyof RecordOf<K>, unknown> };
