import type { PushSender } from './sender';

/** Tells the reader's open apps once their quiet hours end. They fetch the notification and show it themselves. */
export const localSender: PushSender = {
  name: 'local',
  async send({ live }, pushes) {
    for (const { userId, notificationId } of pushes)
      live.publish({ kind: 'user', id: userId }, { channel: 'notifications', alertId: notificationId });
    return pushes.map(() => 'sent');
  },
};
