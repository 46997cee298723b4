import { type Profile } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { IconSquare } from '@/components/IconSquare';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { toastError } from '@/components/Toast';
import { radius, scalable, space } from '@/constants/tokens';
import { useProfile, useSaveProfile } from '@/data/member';
import { TimePicker } from '@/device/TimePicker';
import { useRemindersAllowed } from './permission';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation('reminders');
  const saveProfile = useSaveProfile();
  const { remindersOn, reminderTime } = useProfile();
  const refused = useRemindersAllowed() === false && remindersOn;
  const save = (fields: Partial<Profile>): void => void saveProfile(fields).catch(toastError);
  return (
    <Section title={t('title')}>
      <SwitchRow
        icon="bell"
        title={t('toggle')}
        subtitle={t('toggleHint')}
        checked={remindersOn}
        onChange={(checked) => save({ remindersOn: checked })}
      />
      <Card style={styles.time}>
        <IconSquare name="clock" />
        <Text variant="row" style={styles.label}>
          {t('time')}
        </Text>
        <TimePicker
          label={t('time')}
          value={reminderTime}
          onChange={(time) => save({ reminderTime: time })}
        />
      </Card>
      {Platform.OS === 'web' ? (
        <Notice icon="smartphone" message={t('phoneOnly')} />
      ) : (
        refused && (
          <Notice
            icon="bell-off"
            tone="orange"
            message={t('denied')}
            action={{ label: t('openSettings'), onPress: () => void Linking.openSettings() }}
          />
        )
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  // Like a Row, but the picker moves under its label when large text needs the room.
  time: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.row,
  },
  label: { flex: 1, minWidth: scalable(80) },
});
