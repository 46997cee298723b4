import { useNavigation } from '@react-navigation/native';

/** Returns the way to open the Paywall. Call it only for something that the user has just asked for. */
export function usePaywall(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Paywall');
}
