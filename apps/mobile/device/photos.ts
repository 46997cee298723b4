import { sizeFault, type ImageFault } from '@habit/core/images';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

export type PickProblem = ImageFault | 'denied';

/** Neither is set if the user cancels. */
export interface PickedPhoto {
  uri?: string;
  problem?: PickProblem;
}

export async function pickPhoto(): Promise<PickedPhoto> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return { problem: 'denied' };
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // The server can't read HEIC. A quality below 1 makes Android convert it; the mode does so on iOS.
    quality: 0.9,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  }).catch(() => 'unreadable' as const);
  if (result === 'unreadable') return { problem: 'not_an_image' };
  const [asset] = result.assets ?? [];
  if (!asset) return {};
  const { uri, type, width, height, fileSize = 0, file } = asset;
  // Only a browser gives `file`. It reports no width for what it can't draw.
  const undrawable = file !== undefined && (type !== 'image' || width === 0);
  const problem =
    sizeFault({ bytes: fileSize, width, height }) ?? (undrawable ? 'not_an_image' : undefined);
  return problem ? { problem } : { uri };
}
