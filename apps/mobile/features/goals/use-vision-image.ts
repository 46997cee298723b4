import { useEffect, useState } from 'react';
import { useIsPro, useUser } from '@/data/member';
import { files } from '@/device/files';
import { imageFile, useKeptImages, type KeptImage } from './kept-images';

/** What this device has of a goal's image. Without Pro there is nothing to show. */
export function useVisionImage(path: string | null): KeptImage & { uri?: string } {
  const { id: userId } = useUser();
  const pro = useIsPro();
  const kept = useKeptImages((images) => (pro && path ? images[path] : undefined));
  const file = path && kept && !kept.fault ? imageFile(userId, path) : undefined;
  const [opened, setOpened] = useState<{ file: string; uri?: string }>();

  useEffect(() => {
    if (!file) return;
    let wanted = true;
    const opening = files.open(file);
    void opening.then((open) => wanted && setOpened({ file, uri: open?.uri }));
    return () => {
      wanted = false;
      setOpened(undefined);
      void opening.then((open) => open?.close());
    };
  }, [file]);

  return { ...kept, uri: opened?.file === file ? opened?.uri : undefined };
}
