import * as Haptics from 'expo-haptics';

const EFFECTS = {
  tick: () => Haptics.selectionAsync(),
  tap: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

export function playHaptic(kind) {
  EFFECTS[kind]().catch((error) => console.warn(`Haptic ${kind} failed`, error));
}
