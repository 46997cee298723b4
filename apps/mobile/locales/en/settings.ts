export const settings = {
  profile: 'Profile',
  displayName: 'Display name',
  displayNameHint: 'Shown with your posts and comments.',
  noDisplayName: 'Not set',
  about: 'About',
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  version: 'Version {{version}}',
} as const;
