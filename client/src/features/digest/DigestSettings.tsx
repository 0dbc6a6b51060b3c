import type { DigestSettings as Settings } from '@classroom/contract/digest';
import { useLingui } from '@lingui/react/macro';
import { formatTimeOfDay } from '@/i18n/format';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { optimistic, useQuery } from '@/sync/useQuery';
import { Column } from '@/ui/layout';
import { Select } from '@/ui/Select';
import { Section } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';

export function DigestSettings({ timeZone }: { timeZone: string }) {
  const { t } = useLingui();
  const { role, emailVerified } = useMe();
  const { data } = useQuery('GET /api/me/digest', role === 'parent' ? {} : null);
  if (!data) return null;

  const save = (settings: Settings) =>
    optimistic({ 'GET /api/me/digest': () => settings }, () =>
      api('PUT /api/me/digest', { body: { ...settings, timeZone } }),
    ).catch(toastError);
  const hours = Array.from({ length: 24 }, (_, hour) => ({
    value: String(hour),
    label: formatTimeOfDay(`${String(hour).padStart(2, '0')}:00`),
  }));

  return (
    <Section>
      <SwitchRow
        icon="email-outline"
        title={t`Daily email`}
        detail={
          emailVerified
            ? t`One email with what you have not read, for all of your children.`
            : t`First confirm your email address in Settings.`
        }
        value={data.enabled}
        onChange={(enabled) => save({ ...data, enabled })}
      />
      {data.enabled && (
        <Column padded>
          <Select
            label={t`Send at`}
            options={hours}
            value={String(data.hour)}
            onChange={(hour) => save({ ...data, hour: Number(hour) })}
          />
        </Column>
      )}
    </Section>
  );
}
