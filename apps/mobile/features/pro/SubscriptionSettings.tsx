export function SubscriptionSettings(): null {
  return null;
}
