export const settings = {
  profile: 'Profile',
  displayName: 'Display name',
  displayNameHint: 'Shown with your posts and comments.',
  noDisplayName: 'Not set',
  yourData: 'Your data',
  export: {
    json: 'Export everything',
    jsonHint: 'One JSON file, images included',
    csv: 'Export check-ins',
    csvHint: 'A CSV file for spreadsheets',
    incompleteTitle: 'Export without everything?',
    incomplete_one: "1 change or image on this device couldn't be sent, so the file won't have it.",
    incomplete_other:
      "{{count}} changes or images on this device couldn't be sent, so the file won't have them.",
    anyway: 'Export anyway',
  },
  deletion: {
    title: 'Delete account',
    message:
      "This removes your check-ins, goals, images, posts and everything else from the server and from your devices. It can't be undone, so export first if you want a copy.",
    subscription:
      "Deleting your account doesn't end a subscription. Cancel it in the App Store or Google Play, or you will still be charged.",
    understood: 'I understand that my data will be gone for good',
    action: 'Delete forever',
  },
  about: 'About',
  privacy: 'Privacy policy',
  terms: 'Terms of use',
  version: 'Version {{version}}',
} as const;
