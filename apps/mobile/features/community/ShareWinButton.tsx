import { createPost } from '@habit/contract/client';
import { publicName } from '@habit/core/community';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { toast, toastError } from '@/components/Toast';
import { useEditor } from '@/components/use-editor';
import { colors } from '@/constants/tokens';
import { useProfile } from '@/data/member';
import { useOnline } from '@/data/queries';
import { PostSheet } from './PostSheet';
import { usePublish } from './use-publish';

/** Posts one win, after a confirmation. A member with no name yet gets the form that asks for one. */
export function ShareWinButton({ text }: { text: string }): ReactElement {
  const { t } = useTranslation('community');
  const name = publicName(useProfile().displayName);
  const online = useOnline();
  const publish = usePublish(createPost);
  const writer = useEditor<string>();
  const [sharedText, setSharedText] = useState<string>();
  const shared = sharedText === text;

  function finish(): void {
    setSharedText(text);
    toast(t('share.done'));
  }

  async function share(): Promise<void> {
    if (!online) return toast(t('share.offline'));
    if (!name) return writer.open(text);
    const message = t('share.message', { text, name });
    if (await confirm({ title: t('share.title'), message, action: t('share.action') }))
      await publish({ type: 'win', text }).then(finish, toastError);
  }

  return (
    <>
      <IconButton
        bare
        icon={shared ? 'check' : 'share-2'}
        color={shared ? colors.green : colors.textSoft}
        label={shared ? t('share.done') : t('share.open', { text })}
        disabled={shared}
        onPress={share}
      />
      <PostSheet key={writer.key} offline={!online} onPosted={finish} {...writer.props} />
    </>
  );
}
