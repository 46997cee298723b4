import type { Report, ReportFigures } from '@habit/core/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/Icon';
import { Box } from '@/components/plain';
import { Inline } from '@/components/Stack';
import { StatTiles } from '@/components/StatTiles';
import { Text } from '@/components/Text';
import { colors } from '@/constants/tokens';
import { changeText, scoreText } from '@/locales/format';

const LISTS = [
  { part: 'strengths', icon: 'check-circle', color: colors.green },
  { part: 'weakSpots', icon: 'alert-circle', color: colors.orange },
  { part: 'focus', icon: 'target', color: colors.blue },
] as const satisfies { part: keyof Report; icon: IconName; color: string }[];

interface ReportBodyProps {
  report: Report;
  figures: ReportFigures;
}

export function ReportBody({ report, figures }: ReportBodyProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const { average, change, checkIns } = figures;
  return (
    <>
      <StatTiles
        stats={[
          { label: t('average'), value: scoreText(average) },
          { label: t('change'), value: change === null ? t('common:none') : changeText(change) },
          { label: t('checkIns'), value: String(checkIns) },
        ]}
      />
      <Card title={t('summary')}>
        <Text>{report.summary}</Text>
      </Card>
      {LISTS.filter(({ part }) => report[part].length > 0).map(({ part, icon, color }) => (
        <Card key={part} title={t(part)}>
          {report[part].map((line, index) => (
            <Inline key={index} gap="md" style={styles.item}>
              <Box style={styles.icon}>
                <Icon name={icon} size={16} color={color} />
              </Box>
              <Text style={styles.line}>{line}</Text>
            </Inline>
          ))}
        </Card>
      ))}
      <Text variant="caption" color={colors.textSoft} center>
        {report.model === null ? t('builtIn') : t('byModel', { model: report.model })}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  item: { alignItems: 'flex-start' },
  icon: { paddingTop: 3 },
  line: { flex: 1 },
});
