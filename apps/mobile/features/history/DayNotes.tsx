import type { CheckIn } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { ShareWinButton } from '@/features/community/ShareWinButton';

export function DayNotes({
  checkIn: { wins, mistakes },
  shareable,
}: {
  checkIn: Pick<CheckIn, 'wins' | 'mistakes'>;
  shareable?: boolean;
}): ReactElement {
  const { t } = useTranslation('checkIn');
  return (
    <>
      {wins.length > 0 && (
        <Section title={t('wins.title')}>
          {wins.map((text, index) => (
            <Row
              key={index}
              emoji="🏆"
              title={text}
              actions={shareable && <ShareWinButton text={text} />}
            />
          ))}
        </Section>
      )}
      {mistakes.length > 0 && (
        <Section title={t('mistakes.title')}>
          {mistakes.map((text, index) => (
            <Row key={index} emoji="📝" title={text} />
          ))}
        </Section>
      )}
    </>
  );
}
