import { openingPathOf } from '@classroom/contract/links';
import pLimit from 'p-limit';
import type { App } from '../app';
import { noticeKind } from '../events/notifications';
import type { Outcome, Push, PushSender } from './sender';

const AT_ONCE = 4;

function outcomeOf(app: App, error: { responseCode?: number; code?: string }): Outcome {
  app.log.warn({ code: error.code, status: error.responseCode }, 'a notification could not be mailed');
  // Only a refused recipient is final. A wrong password is also a 5xx, and its operator may mend it.
  return error.code === 'EENVELOPE' && (error.responseCode ?? 0) >= 500 ? 'refused' : 'retry';
}

/** For the kinds of notice that also go by mail. */
export const mailSender: PushSender = {
  name: 'mail',
  send(app, pushes) {
    const bodies = new Map<string, Promise<string[]> | undefined>();
    const bodyOf = ({ notice }: Push): Promise<string[]> | undefined => {
      const same = JSON.stringify(notice);
      if (!bodies.has(same))
        bodies.set(same, noticeKind(app, notice.kind)?.mail?.(app, notice.params, notice.language));
      return bodies.get(same);
    };
    return pLimit(AT_ONCE).map(pushes, async (push): Promise<Outcome> => {
      const { address: to, alert } = push;
      if (!to || !app.sendMail) return 'refused';
      const paragraphs = [...((await bodyOf(push)) ?? []), app.config.publicUrl + openingPathOf(alert.data)];
      return app.sendMail({ to, subject: alert.title, paragraphs }).then(
        () => 'sent',
        (error) => outcomeOf(app, error),
      );
    });
  },
};
