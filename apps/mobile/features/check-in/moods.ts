import { t } from 'i18next';

const LOOKS = [
  { key: 'awful', emoji: '😞' },
  { key: 'low', emoji: '😕' },
  { key: 'okay', emoji: '😐' },
  { key: 'good', emoji: '🙂' },
  { key: 'great', emoji: '😁' },
] as const;

export const MOODS = LOOKS.map((_, index) => index + 1);

export function moodLook(mood: number): { emoji: string; label: string } {
  const { key, emoji } = LOOKS[mood - 1]!;
  return { emoji, label: t(`moods.${key}`, { ns: 'checkIn' }) };
}
