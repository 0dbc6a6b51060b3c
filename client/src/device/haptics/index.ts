import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

/** Tells the hand how something went, for someone whose eyes are on the class. */
export function feel(outcome: 'done' | 'failed'): void {
  const type = outcome === 'done' ? NotificationFeedbackType.Success : NotificationFeedbackType.Error;
  // A tablet may have no motor.
  notificationAsync(type).catch(() => undefined);
}
