import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export function startTranslations(): void {
  void i18next.use(initReactI18next).init({
    lng: 'en',
    defaultNS: 'common',
    resources: { en },
    initAsync: false,
    // React never reads text as markup, so escaping would only garble it.
    interpolation: { escapeValue: false },
  });
}
