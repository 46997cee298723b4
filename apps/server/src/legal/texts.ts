import { FREE_LIMITS, PRO_LIMITS } from '@habit/core';
import type { Config } from '../config';

/** Plain text: paragraphs under headings. */
export type Sections = Record<string, string[]>;

function operator({ OPERATOR_NAME, OPERATOR_CONTACT }: Config): string[] {
  return [
    OPERATOR_NAME
      ? `This server is run by ${OPERATOR_NAME}.`
      : 'This server is run by the person or group who gave you its address.',
    ...(OPERATOR_CONTACT ? [`Contact: ${OPERATOR_CONTACT}`] : []),
  ];
}

export function privacyText(config: Config): Sections {
  return {
    'What is stored': [
      'Your account: e-mail address, a hash of your password, display name, time zone, reminder settings, sign-ins and Pro purchases. No payment details reach this server.',
      'What you enter: life areas, check-ins with their moods, wins and mistakes, tasks, rules, triggers, goals and their images, affirmations, and the reports made from them. Your devices keep a copy, so that the app works offline.',
      'What you do in the community: posts, comments, likes, bookmarks and what you report.',
      'Network addresses are counted to slow down password guessing and unwanted mail.',
    ],
    'Who sees it': [
      'Other members see your display name, posts and comments. They see nothing else that you enter.',
      'Entries are not end-to-end encrypted, so whoever runs this server can read its database. The app has no trackers and no ad network.',
    ],
    Reports: [
      config.MODEL_URL
        ? `If you agree under Reports, a language model chosen by the operator (${config.MODEL_NAME}) words your reports. It gets the report's figures, the names of the areas, rules, tasks and triggers in it, and your prepared responses; never your name, address, wins or mistakes. You can withdraw at any time.`
        : 'Reports are worked out and worded on this server. Nothing goes to a language model.',
    ],
    'Exporting and deleting': [
      'In Settings you can export everything, or delete your account. Deleting removes your records, images, reports, posts and comments at once. Only the random id of the account stays, so that your other devices know to clear themselves.',
      'Backups that the operator made earlier hold your data until the operator removes them.',
    ],
    'Who runs this server': operator(config),
  };
}

export function termsText(config: Config): Sections {
  return {
    'Your entries': [
      'What you enter is yours. You can export it or delete your account in Settings at any time.',
      'Scores and reports describe what you entered. They are not medical or financial advice.',
    ],
    Pro: [
      'A store subscription renews each month or year until you cancel it in that store. Deleting your account does not cancel it. A sandbox purchase costs nothing and does not renew.',
      `Pro allows up to ${PRO_LIMITS.areas} active areas and ${PRO_LIMITS.rules} active rules. When it ends, nothing is deleted: areas beyond ${FREE_LIMITS.areas} and rules beyond ${FREE_LIMITS.rules} become read-only, and images, affirmations and reports are hidden until you have Pro again.`,
    ],
    Community: [
      'Post only what is yours to share, and nothing abusive or unlawful. Reported posts and comments may be hidden.',
    ],
    'Who runs this server': operator(config),
  };
}
