import type { Reply } from '@classroom/contract/api';
import { useLingui } from '@lingui/react/macro';
import { getCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useState } from 'react';
import { AccountFields, blankAccount } from '@/features/accounts/AccountFields';
import { OneTimeLink } from '@/features/accounts/OneTimeLink';
import { signIn } from '@/sync/session';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Select } from '@/ui/Select';
import { Rule } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme/metrics';
import { CheckboxRow } from '@/ui/toggles';
import { sponsorshipOptions } from '../premium/sponsorship';
import { engineNote } from '../translation/engineNote';
import { timeZoneOptions } from './timeZones';

export function SetupScreen() {
  const { t } = useLingui();
  return (
    <OneTimeLink
      preview="POST /api/setup/preview"
      remedy={t`If set-up is finished, sign in. If not, restart the server and open the new link that it prints.`}
    >
      {(link) => <SetupForm {...link} />}
    </OneTimeLink>
  );
}

function SetupForm({ token, timeZones, engineHost }: { token: string } & Reply<'POST /api/setup/preview'>) {
  const { t } = useLingui();
  const [teaches, setTeaches] = useState(false);
  const ownZone = getCalendars()[0].timeZone ?? 'UTC';
  const form = useForm('POST /api/setup', {
    initial: { ...blankAccount(), token, schoolName: '', districtName: '', timeZone: ownZone, sponsorship: 'everyone' },
    prepare: ({ className = '', districtName, ...values }) => ({
      ...values,
      ...(districtName?.trim() ? { districtName } : {}),
      ...(teaches && { className }),
    }),
    async onDone(session) {
      await signIn(session);
      router.replace(session.classId ? `/classes/${session.classId}` : '/admin');
    },
  });
  return (
    <BoardScreen
      doodle="school"
      title={t`Set up your school`}
      text={t`One short form. You become the district's first admin.`}
    >
      <Text variant="heading" level={2}>{t`You`}</Text>
      <AccountFields form={form} />
      <Rule />
      <Text variant="heading" level={2}>{t`Your school`}</Text>
      <TextField label={t`School name`} kind="name" {...form.text('schoolName')} />
      <TextField
        label={t`District name`}
        kind="name"
        hint={t`No district? Leave it empty.`}
        {...form.text('districtName')}
      />
      <Select label={t`Time zone`} options={timeZoneOptions(timeZones, ownZone)} {...form.field('timeZone')} />
      <Select
        label={t`Free translation and calendar sync for`}
        hint={t`It costs the district nothing, and you can change it later.`}
        options={sponsorshipOptions()}
        {...form.field('sponsorship')}
      />
      <Text variant="detail">{engineNote(engineHost)}</Text>
      <CheckboxRow
        title={t`I also teach a class`}
        detail={t`You get its code for families right away.`}
        value={teaches}
        onChange={setTeaches}
        style={{ marginHorizontal: -space.l }}
      />
      {teaches && <TextField label={t`Class name`} kind="name" autoFocus {...form.text('className')} />}
      <FormError form={form} />
      <Button label={t`Finish set-up`} busy={form.busy} onPress={form.submit} />
    </BoardScreen>
  );
}
