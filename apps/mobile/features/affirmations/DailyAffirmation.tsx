export function DailyAffirmation(): null {
  return null;
}
