import { shareOfScore } from '@habit/core';
import { t } from 'i18next';

/** "23%", for one of these weights. */
export function shareText(weight: number, allWeights: readonly number[]): string {
  const share = shareOfScore(weight, allWeights);
  return share === 0 ? t('areas:underOnePercent') : t('areas:percent', { share });
}
