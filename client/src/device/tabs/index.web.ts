import type { Tabs } from './types';

// Safari before 15.4 has no such channel. Its tabs catch up when they come to the front.
const channel = typeof BroadcastChannel === 'undefined' ? undefined : new BroadcastChannel('classroom');

export const tabs: Tabs = {
  tell: (topic) => channel?.postMessage(topic),
  listen(topic, listener) {
    const receive = ({ data }: MessageEvent): void => {
      if (data === topic) listener();
    };
    channel?.addEventListener('message', receive);
    return () => channel?.removeEventListener('message', receive);
  },
};
