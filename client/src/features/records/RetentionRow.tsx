import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { confirm } from '@/ui/confirm';
import { Icon } from '@/ui/icons/Icon';
import { Row } from '@/ui/Row';
import { Picker } from '@/ui/Select';
import { toastError } from '@/ui/toast';
import { retentionLabel } from './retentionLabel';

const CHOICES = [null, 1, 2, 3, 5, 7, 10];

export function RetentionRow() {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const retention = useQuery('GET /api/district/retention');
  const title = t`Keep archived years`;

  async function choose(years: number | null) {
    const period = retentionLabel(years);
    const question = {
      title: t`Delete years that ended over ${period} ago?`,
      message: t`From tomorrow, their stories, photos, points and messages are deleted for good, unless a hold keeps them.`,
      action: t`Delete old years`,
      danger: true,
    };
    if (years === null || (await confirm(question)))
      retention.set(await api('PUT /api/district/retention', { body: { years } }));
  }

  return (
    <>
      <Row
        icon="clock-outline"
        title={title}
        detail={retention.data && retentionLabel(retention.data.years)}
        end={<Icon name="chevron-right" />}
        onPress={() => setOpen(true)}
      />
      <Picker
        {...{ title, open }}
        options={CHOICES.map((years) => ({ value: String(years), label: retentionLabel(years) }))}
        value={String(retention.data?.years)}
        onClose={() => setOpen(false)}
        onChange={(value) => choose(Number(value) || null).catch(toastError)}
      />
    </>
  );
}
