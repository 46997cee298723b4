import { problemTexts } from '@habit/core';
import { account } from './account';
import { affirmations } from './affirmations';
import { analytics } from './analytics';
import { areas } from './areas';
import { checkIn } from './check-in';
import { common } from './common';
import { community } from './community';
import { goals } from './goals';
import { history } from './history';
import { home } from './home';
import { pro } from './pro';
import { reminders } from './reminders';
import { reports } from './reports';
import { rules } from './rules';
import { settings } from './settings';
import { sync } from './sync';
import { tasks } from './tasks';

/** One namespace per feature. */
export const en = {
  common,
  problems: problemTexts,
  account,
  sync,
  checkIn,
  home,
  history,
  areas,
  tasks,
  rules,
  goals,
  affirmations,
  settings,
  analytics,
  reminders,
  pro,
  reports,
  community,
};
