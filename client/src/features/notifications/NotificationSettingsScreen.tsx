import type { NotificationSettings } from '@classroom/contract/notifications';
import { topics } from '@classroom/contract/topics';
import { useLingui } from '@lingui/react/macro';
import { getCalendars } from 'expo-localization';
import { notifier } from '@/device/notifications';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { optimistic, useQuery } from '@/sync/useQuery';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { TimeSelect } from '@/ui/TimeSelect';
import { toastError } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';
import { DigestSettings } from '../digest/DigestSettings';
import { useSendsMail } from '../email/useSendsMail';
import { askForPush, usePushChoice } from './devicePush';
import { topicLooks } from './topics';

function Preferences({ settings }: { settings: NotificationSettings }) {
  const { t } = useLingui();
  const { emailVerified } = useMe();
  const sendsMail = useSendsMail();
  const { mutedTopics, previews, quietHours, unreadMail } = settings;
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';

  function change(part: Partial<NotificationSettings>) {
    const body = { ...settings, ...part };
    optimistic({ 'GET /api/me/notification-settings': () => body }, () =>
      api('PUT /api/me/notification-settings', { body }),
    ).catch(toastError);
  }

  return (
    <>
      <Section title={t`Notify me about`} hint={t`What you switch off still appears in the list.`}>
        {topics.map((topic) => (
          <SwitchRow
            key={topic}
            icon={topicLooks[topic].icon}
            title={t(topicLooks[topic].label)}
            value={!mutedTopics.includes(topic)}
            onChange={(on) =>
              change({ mutedTopics: on ? mutedTopics.filter((muted) => muted !== topic) : [...mutedTopics, topic] })
            }
          />
        ))}
      </Section>
      <Section>
        <SwitchRow
          icon="eye-outline"
          title={t`Show message text`}
          detail={t`Anyone who sees your lock screen can read it.`}
          value={previews}
          onChange={(on) => change({ previews: on })}
        />
        {sendsMail && (
          <SwitchRow
            icon="email-outline"
            title={t`Email me about unread messages`}
            detail={emailVerified ? undefined : t`First confirm your email address in Settings.`}
            value={unreadMail}
            onChange={(on) => change({ unreadMail: on })}
          />
        )}
        <SwitchRow
          icon="weather-night"
          title={t`Quiet hours`}
          detail={t`Notifications wait until they end, except for urgent alerts.`}
          value={quietHours !== null}
          onChange={(on) => change({ quietHours: on ? { starts: '21:00', ends: '07:00', timeZone } : null })}
        />
        {quietHours && (
          <Column padded>
            <TimeSelect
              label={t`From`}
              value={quietHours.starts}
              onChange={(starts) => change({ quietHours: { ...quietHours, starts, timeZone } })}
            />
            <TimeSelect
              label={t`Until`}
              value={quietHours.ends}
              onChange={(ends) => change({ quietHours: { ...quietHours, ends, timeZone } })}
            />
          </Column>
        )}
      </Section>
      {sendsMail && <DigestSettings timeZone={timeZone} />}
    </>
  );
}

export function NotificationSettingsScreen() {
  const { t } = useLingui();
  const [choice, choose] = usePushChoice();

  async function turn(on: boolean) {
    if (on) return choose(await askForPush());
    await api('DELETE /api/push-device');
    choose('off');
    await notifier.unregister();
  }

  return (
    <Screen title={t`Notification settings`} back="/settings">
      <Section>
        <SwitchRow
          icon="bell-outline"
          title={t`Notifications on this device`}
          value={choice === 'on'}
          onChange={(on) => turn(on).catch(toastError)}
        />
      </Section>
      <Loaded query={useQuery('GET /api/me/notification-settings')}>
        {(settings) => <Preferences settings={settings} />}
      </Loaded>
    </Screen>
  );
}
