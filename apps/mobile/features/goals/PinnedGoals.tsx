export function PinnedGoals(): null {
  return null;
}
