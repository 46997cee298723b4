import { notes, type LocalDate, type NoteKind } from '@habit/core';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, type TextInput } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { FieldError } from '@/components/FieldError';
import { translateProblems } from '@/components/form';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { TextField } from '@/components/TextField';
import { colors, size } from '@/constants/tokens';
import { useAnswer, useChangeAnswers } from './use-draft';

/** Wins or mistakes. Each keystroke goes into the draft, and there is always an empty line to go on in. */
export function NotesSection({ date, kind }: { date: LocalDate; kind: NoteKind }): ReactElement {
  const { t } = useTranslation('checkIn');
  const written = useAnswer(
    date,
    useShallow((draft) => draft[kind]),
  );
  const change = useChangeAnswers(date);
  const fields = useRef<(TextInput | null)[]>([]);
  const lines = written.at(-1) === '' ? written : [...written, ''];
  const issues = notes.safeParse(written, { error: translateProblems }).error?.issues;
  const errorAt = (index?: number): string | undefined =>
    issues?.find(({ path }) => path[0] === index)?.message;

  function replace(index: number, replacement: string[]): void {
    change(() => ({
      [kind]: [...written.slice(0, index), ...replacement, ...written.slice(index + 1)],
    }));
  }

  // A pasted list becomes one entry per line.
  function type(index: number, text: string): void {
    const pasted = text.split(/[\r\n]+/).filter((line) => line !== '');
    replace(index, pasted.length > 0 ? pasted : ['']);
  }

  return (
    <Section title={t(`${kind}.title`)} aside={t('optional')}>
      {lines.map((line, index) => (
        <TextField
          key={index}
          ref={(field) => void (fields.current[index] = field)}
          label={t(`${kind}.field`, { number: index + 1 })}
          labelHidden
          placeholder={t(index === 0 ? `${kind}.first` : `${kind}.more`)}
          value={line}
          error={errorAt(index)}
          multiline
          returnKeyType="next"
          {...SUBMIT_ON_ENTER}
          onSubmitEditing={() =>
            index + 1 < lines.length
              ? fields.current[index + 1]?.focus()
              : fields.current[index]?.blur()
          }
          onChangeText={(text) => type(index, text)}
          style={styles.line}
          trailing={
            index + 1 < lines.length && (
              <IconButton
                bare
                icon="x"
                color={colors.textSoft}
                label={t(`${kind}.remove`, { number: index + 1 })}
                onPress={() => replace(index, [])}
              />
            )
          }
        />
      ))}
      <FieldError message={errorAt()} />
    </Section>
  );
}

// react-native-web knows only the older of the two props.
const SUBMIT_ON_ENTER =
  Platform.OS === 'web' ? { blurOnSubmit: true } : ({ submitBehavior: 'submit' } as const);

const styles = StyleSheet.create({
  line: { minHeight: size.button },
});
