import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { useEditor } from '@/components/use-editor';
import { colors } from '@/constants/tokens';
import { SyncRow } from '@/features/sync/SyncRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ExportRow } from './ExportRow';

export function DataSettings(): ReactElement {
  const { t } = useTranslation('settings');
  const deletion = useEditor<never>();
  return (
    <Section title={t('yourData')}>
      <SyncRow />
      <ExportRow format="json" />
      <ExportRow format="csv" />
      <Row
        icon="trash-2"
        title={t('deletion.title')}
        trailing={<Icon name="chevron-right" color={colors.textMuted} />}
        onPress={deletion.open}
      />
      <DeleteAccountSheet key={deletion.key} {...deletion.props} />
    </Section>
  );
}
