import { BebasNeue_400Regular } from '@expo-google-fonts/bebas-neue/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Feather from '@expo/vector-icons/Feather';
import { FontDisplay, loadAsync } from 'expo-font';
import { Platform } from 'react-native';

const TEXT_FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  BebasNeue_400Regular,
};

/** A browser swaps a font in when it arrives; a phone can't draw with one that it hasn't loaded. */
export async function loadFonts(): Promise<void> {
  const sources = Object.entries(TEXT_FONTS).map(([name, uri]) => [
    name,
    { uri, display: FontDisplay.SWAP },
  ]);
  const loading = loadAsync({ ...Object.fromEntries(sources), ...Feather.font }).catch(
    (error: unknown) => console.warn('A font did not load', error),
  );
  if (Platform.OS !== 'web') await loading;
}
