import type { IconName } from '@/components/Icon';
import type { TabRoutes } from './routes';

export const TAB_ICONS = {
  Home: 'home',
  Analytics: 'bar-chart-2',
  Community: 'users',
} satisfies Record<keyof TabRoutes, IconName>;

export const DRAWER_ICONS = {
  History: 'calendar',
  Areas: 'sliders',
  Tasks: 'check-square',
  Rules: 'shield',
  Goals: 'flag',
  Affirmations: 'sun',
  Reports: 'file-text',
  Settings: 'settings',
} satisfies Record<string, IconName>;
