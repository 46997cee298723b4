import { daysBetween, localDateOf } from '@habit/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/Notice';
import { useUser } from '@/data/member';
import { useToday } from '@/data/today';

/** A new member is left in peace until there are entries worth protecting. */
const DAYS_BEFORE_REMINDER = 7;
/** After these, only Settings says that the address is unconfirmed. */
const REMINDER_DAYS = 3;

export function AccountNotices(): ReactElement | null {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { email, emailConfirmed, createdAt } = useUser();
  const age = daysBetween(localDateOf(Date.parse(createdAt)), useToday());
  const due = age >= DAYS_BEFORE_REMINDER && age < DAYS_BEFORE_REMINDER + REMINDER_DAYS;
  if (email && (emailConfirmed || !due)) return null;
  return (
    <Notice
      icon="mail"
      tone="orange"
      message={email ? t('notices.unconfirmed', { email }) : t('notices.noAddress')}
      action={{
        label: t(email ? 'notices.confirm' : 'notices.add'),
        onPress: () => navigation.navigate('Settings'),
      }}
    />
  );
}
