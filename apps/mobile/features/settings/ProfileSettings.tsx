import { problem, profileFields } from '@habit/core';
import { publicName } from '@habit/core/community';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useEditor, type EditorProps } from '@/components/use-editor';
import { colors } from '@/constants/tokens';
import { useProfile, useSaveProfile } from '@/data/member';

const nameForm = profileFields
  .pick({ displayName: true })
  .refine(({ displayName }) => displayName === '' || publicName(displayName), {
    ...problem('nameIsAddress'),
    path: ['displayName'],
  });

function DisplayNameSheet({ item: displayName, open, onClose }: EditorProps<string>): ReactElement {
  const { t } = useTranslation('settings');
  const saveProfile = useSaveProfile();
  const form = useSchemaForm(nameForm, { displayName });
  return (
    <FormSheet open={open} title={t('profile')} form={form} onSave={saveProfile} onClose={onClose}>
      <FormField
        control={form.control}
        name="displayName"
        label={t('displayName')}
        hint={t('displayNameHint')}
        autoCapitalize="words"
        autoFocus
      />
    </FormSheet>
  );
}

export function ProfileSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const { displayName } = useProfile();
  const editor = useEditor<string>();
  return (
    <Section title={t('profile')}>
      <Row
        icon="user"
        title={t('displayName')}
        subtitle={displayName || t('noDisplayName')}
        trailing={<Icon name="chevron-right" color={colors.textMuted} />}
        onPress={() => editor.open(displayName)}
      />
      <DisplayNameSheet key={editor.key} {...editor.props} />
    </Section>
  );
}
