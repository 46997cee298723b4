export function SyncStatusLine(): null {
  return null;
}
