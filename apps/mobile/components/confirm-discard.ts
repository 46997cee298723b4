import { t } from 'i18next';
import { confirm } from './Dialog';

/** Resolves with whether the user gives up what they have entered. */
export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t('discardTitle'),
    message: t('discardMessage'),
    action: t('discard'),
    cancel: t('keepEditing'),
  });
}
