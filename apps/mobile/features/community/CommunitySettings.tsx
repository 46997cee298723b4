export function CommunitySettings(): null {
  return null;
}
