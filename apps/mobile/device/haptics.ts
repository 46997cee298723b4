import * as Haptics from 'expo-haptics';

export const haptics = {
  select: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  tick: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  lift: (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  success: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: (): void => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
