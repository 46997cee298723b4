import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Inline } from './Stack';

interface SheetActionsProps {
  /** Such as Archive or Pause. */
  other?: { label: string; icon: IconName; onPress: () => void };
  /** Resolves with whether the record was deleted. */
  onDelete: () => Promise<boolean>;
  onClose: () => void;
}

/** What an editor offers for a record that exists, under its fields. */
export function SheetActions({ other, onDelete, onClose }: SheetActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Inline wrap>
      {other && <Button compact variant="secondary" style={styles.action} {...other} />}
      <Button
        compact
        variant="danger"
        icon="trash-2"
        label={t('delete')}
        onPress={async () => (await onDelete()) && onClose()}
        style={styles.action}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
