import { createPost } from '@habit/contract/client';
import { POST_TYPES, type PostType } from '@habit/core/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Segments } from '@/components/Segments';
import { usePublish } from './use-publish';
import { WriteSheet, type WriteProps } from './WriteSheet';

export function PostSheet({
  onPosted,
  ...sheet
}: WriteProps & { onPosted: () => void }): ReactElement {
  const { t } = useTranslation('community');
  const [type, setType] = useState<PostType>('win');
  const publish = usePublish(createPost);
  return (
    <WriteSheet
      kind="post"
      onSend={(text, newName) => publish({ type, text }, newName).then(onPosted)}
      {...sheet}
    >
      <Segments
        label={t('post.type')}
        options={POST_TYPES.map((value) => ({ value, label: t(`types.${value}`) }))}
        value={type}
        onChange={setType}
      />
    </WriteSheet>
  );
}
