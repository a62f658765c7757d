import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

const HAPTIC_EFFECTS = {
  log: () => impactAsync(ImpactFeedbackStyle.Medium),
  undo: () => impactAsync(ImpactFeedbackStyle.Light),
  select: () => selectionAsync(),
};

/** Plays `effect`. The rejection on a device without a vibrator is ignored. */
export const playHaptic = (effect) => {
  HAPTIC_EFFECTS[effect]().catch(() => {});
};
