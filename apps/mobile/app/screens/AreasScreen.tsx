import type { Area } from '@habit/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AfterFirstPaint } from '@/components/AfterFirstPaint';
import { Screen } from '@/components/Screen';
import { useEditor } from '@/components/use-editor';
import { AreaList } from '@/features/areas/AreaList';
import { AreaSheet } from '@/features/areas/AreaSheet';
import { useLimit } from '@/features/pro/use-limit';

export function AreasScreen(): ReactElement {
  const { t } = useTranslation(['areas', 'common']);
  const editor = useEditor<Area>();
  const renamer = useEditor<Area>();
  const { ifRoom } = useLimit('areas');
  const add = { label: t('add'), onPress: () => ifRoom(editor.open) };
  return (
    <Screen title={t('common:screens.Areas')} add={add} ownScroll>
      <AreaList onEdit={editor.open} onNameClash={renamer.open} />
      <AfterFirstPaint>
        <AreaSheet key={editor.key} {...editor.props} />
        <AreaSheet key={renamer.key} {...renamer.props} restoring />
      </AfterFirstPaint>
    </Screen>
  );
}
