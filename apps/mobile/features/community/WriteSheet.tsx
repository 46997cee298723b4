import { profileFields } from '@habit/core';
import { commentFields, postFields, publicName } from '@habit/core/community';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormField, useSchemaForm } from '@/components/form';
import { FormSheet } from '@/components/FormSheet';
import { Notice } from '@/components/Notice';
import type { EditorProps } from '@/components/use-editor';
import { useProfile } from '@/data/member';

const SCHEMAS = { post: postFields.pick({ text: true }), comment: commentFields };

/** Its `item` is the text to start with. */
export interface WriteProps extends EditorProps<string> {
  offline: boolean;
}

interface WriteSheetProps extends WriteProps {
  kind: keyof typeof SCHEMAS;
  onSend: (text: string, newName: string | undefined) => Promise<void>;
  children?: ReactNode;
}

/** The form for a post or a comment. It also asks for a name while the member has none to show. */
export function WriteSheet({
  kind,
  item = '',
  offline,
  onSend,
  children,
  ...sheet
}: WriteSheetProps): ReactElement {
  const { t } = useTranslation(['community', 'common', 'problems']);
  // As it was on opening: the field must stay if the name is saved and the post then fails.
  const [name] = useState(publicName(useProfile().displayName));
  const newName = profileFields.shape.displayName
    .unwrap()
    .refine((typed) => name ?? publicName(typed), {
      error: ({ input }) => t(input ? 'problems:nameIsAddress' : 'name.required'),
    });
  const form = useSchemaForm(SCHEMAS[kind].extend({ newName }), { text: item, newName: '' });
  return (
    <FormSheet
      title={t(`${kind}.add`)}
      form={form}
      saveLabel={t(`${kind}.send`)}
      disabled={offline}
      onSave={(values) => onSend(values.text, name ? undefined : values.newName)}
      {...sheet}
    >
      {offline && <Notice icon="wifi-off" tone="orange" message={t('common:offline')} />}
      {!name && (
        <FormField
          control={form.control}
          name="newName"
          label={t('name.field')}
          hint={t('name.hint')}
          autoCapitalize="words"
          autoCorrect={false}
          autoFocus
        />
      )}
      {children}
      <FormField
        control={form.control}
        name="text"
        label={t(`${kind}.field`)}
        placeholder={t(`${kind}.example`)}
        hint={name ? t('name.shownAs', { name }) : t('everyoneReads')}
        multiline
        numberOfLines={5}
        autoFocus={Boolean(name)}
      />
    </FormSheet>
  );
}
