import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, ScrollView, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { colors, radius, space } from '@/constants/tokens';
import { useBrowserBack } from '@/device/leaving';
import { Backdrop } from './Backdrop';
import { Button } from './Button';
import { Box } from './plain';
import { Inline } from './Stack';
import { Text } from './Text';

interface Question {
  title: string;
  message?: string;
  /** The label of the button that says yes. */
  action: string;
  cancel?: string;
}

const useAsked = create<{ question?: Question; answer?: (yes: boolean) => void }>(() => ({}));

/** Asks, and resolves with whether the user said yes. `Alert.alert` does nothing on the web. */
export function confirm(question: Question): Promise<boolean> {
  useAsked.getState().answer?.(false);
  // A phone's keyboard would stay up, over the answers.
  if (Platform.OS !== 'web') Keyboard.dismiss();
  return new Promise((resolve) => {
    function answer(yes: boolean): void {
      useAsked.setState({}, true);
      resolve(yes);
    }
    useAsked.setState({ question, answer });
  });
}

export function Dialog(): ReactElement | null {
  const { t } = useTranslation();
  const { question, answer } = useAsked();
  useBrowserBack(answer && (() => answer(false)));
  if (!question || !answer) return null;
  return (
    <Backdrop label={question.title} onDismiss={() => answer(false)}>
      <Box style={styles.place}>
        <ScrollView style={styles.card} contentContainerStyle={styles.content}>
          <Text role="heading" variant="title" center>
            {question.title}
          </Text>
          {question.message !== undefined && (
            <Text color={colors.textSoft} center>
              {question.message}
            </Text>
          )}
          <Inline wrap style={styles.buttons}>
            <Button
              label={question.cancel ?? t('cancel')}
              variant="secondary"
              onPress={() => answer(false)}
              style={styles.button}
            />
            <Button label={question.action} onPress={() => answer(true)} style={styles.button} />
          </Inline>
        </ScrollView>
      </Box>
    </Backdrop>
  );
}

const styles = StyleSheet.create({
  place: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    pointerEvents: 'box-none',
  },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.sheet,
  },
  content: { gap: space.sm, padding: 20 },
  buttons: { marginTop: space.md },
  button: { flexGrow: 1, maxWidth: '100%' },
});
