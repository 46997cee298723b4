import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { FieldError } from '@/components/FieldError';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { Inline } from '@/components/Stack';
import { toastError } from '@/components/Toast';
import { pickPhoto, type PickProblem } from '@/device/photos';
import { useVisionImage } from './use-vision-image';
import { VisionImage } from './VisionImage';

interface ImageFieldProps {
  savedPath: string | null;
  /** The address of a newly picked image; null to remove the saved one; undefined to leave it. */
  picked: string | null | undefined;
  onChange: (picked: string | null) => void;
}

export function ImageField({ savedPath, picked, onChange }: ImageFieldProps): ReactElement {
  const { t } = useTranslation('goals');
  const path = picked === undefined ? savedPath : null;
  const saved = useVisionImage(path);
  const [pickProblem, setPickProblem] = useState<PickProblem>();
  const problem = pickProblem ?? saved.fault;
  const uri = picked ?? saved.uri;
  const hasImage = Boolean(picked ?? path);

  async function choose(): Promise<void> {
    const photo = await pickPhoto();
    setPickProblem(photo.problem);
    if (photo.uri) onChange(photo.uri);
  }

  function remove(): void {
    setPickProblem(undefined);
    onChange(null);
  }

  return (
    <Section title={t('image.label')}>
      {uri !== undefined && <VisionImage uri={uri} />}
      <Inline wrap>
        <Button
          compact
          variant="secondary"
          icon="image"
          label={t(hasImage ? 'image.change' : 'image.choose')}
          onPress={() => choose().catch(toastError)}
          style={styles.button}
        />
        {hasImage && (
          <Button
            compact
            variant="secondary"
            icon="x"
            label={t('image.remove')}
            onPress={remove}
            style={styles.button}
          />
        )}
      </Inline>
      {problem === 'denied' ? (
        <Notice
          icon="camera-off"
          tone="orange"
          message={t('image.denied')}
          action={{
            label: t('image.openSettings'),
            onPress: () => Linking.openSettings().catch(toastError),
          }}
        />
      ) : (
        <FieldError message={problem && t(`image.faults.${problem}`)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
