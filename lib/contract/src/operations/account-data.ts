import type { Operation } from '../operation';

export const accountDataOperations = {
  exportEverything: {
    method: 'get',
    path: '/me/export',
    summary: "All of the user's data, with images in base64",
    download: 'application/json',
  },
  exportCheckIns: {
    method: 'get',
    path: '/me/export/checkins.csv',
    summary: 'The check-ins, for a spreadsheet',
    download: 'text/csv',
  },
  deleteMe: {
    method: 'delete',
    path: '/me',
    summary: 'Delete the account with all of its records, images and posts',
  },
} satisfies Record<string, Operation>;
