import type { YearEnd } from '@classroom/contract/schools';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { formatDate, formatNumber } from '@/i18n/format';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Select } from '@/ui/Select';
import { Section } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toastError } from '@/ui/toast';
import { CheckboxRow } from '@/ui/toggles';
import { useAllSchools } from './useAllSchools';

type Count = Exclude<keyof YearEnd, 'schoolId' | 'schoolName' | 'endedAt'>;

export function YearEndScreen() {
  const { t } = useLingui();
  const schools = useAllSchools();
  const [chosenId, setChosenId] = useState('');
  const [archiveRecent, setArchiveRecent] = useState(false);
  const [busy, setBusy] = useState(false);
  const schoolId = chosenId || undefined;
  const preview = useQuery('GET /api/year-end', { query: { schoolId, archiveRecent: `${archiveRecent}` } });
  const items = preview.data?.items ?? [];
  const sum = (count: Count) => items.reduce((all, school) => all + school[count], 0);
  const figure = (count: Count) => <Text variant="heading">{formatNumber(sum(count))}</Text>;
  const recent = formatNumber(sum('recentClasses'));

  async function endYear() {
    const question = {
      title: t`End the school year?`,
      message: t`This cannot be undone.`,
      action: t`End the year`,
      danger: true,
    };
    if (!(await confirm(question))) return;
    setBusy(true);
    await api('POST /api/year-end', { body: { schoolId, archiveRecent } })
      .then(preview.refresh)
      .finally(() => setBusy(false));
  }

  return (
    <Screen title={t`End the school year`} back="/admin">
      {schools.length > 1 && (
        <Column padded>
          <Select
            label={t`School`}
            options={[{ value: '', label: t`Whole district` }, ...schools]}
            value={chosenId}
            onChange={setChosenId}
          />
        </Column>
      )}
      <Loaded query={preview}>
        {() => (
          <>
            {items.map(({ schoolId: key, schoolName, endedAt }) => {
              const date = endedAt && formatDate(endedAt);
              return (
                date && (
                  <Column key={key} padded>
                    <Note tone="good" icon="check" title={schoolName} text={t`Its year was ended on ${date}.`} />
                  </Column>
                )
              );
            })}
            {items.some(({ endedAt }) => !endedAt) && (
              <>
                <Section
                  title={t`Preview`}
                  hint={t`Families keep their accounts and can still read the year's stories. When a child gets a new class, its teacher approves the same guardians in one step.`}
                >
                  <Row icon="archive-outline" title={t`Classes that become read-only`} end={figure('classes')} />
                  <Row
                    icon="account-school-outline"
                    title={t`Students whose records are kept`}
                    end={figure('students')}
                  />
                  <Row icon="sprout" title={t`Moving up a grade`} end={figure('promoted')} />
                  {sum('graduating') > 0 && (
                    <Row icon="school-outline" title={t`Finishing their last grade`} end={figure('graduating')} />
                  )}
                  <Row
                    icon="account-group-outline"
                    title={t`Guardians who stay with their child`}
                    end={figure('guardians')}
                  />
                  {sum('recentClasses') > 0 && (
                    <CheckboxRow
                      title={t`Also archive classes made in the last 60 days (${recent})`}
                      detail={t`Leave this off if they are next year's.`}
                      value={archiveRecent}
                      onChange={setArchiveRecent}
                    />
                  )}
                </Section>
                <Column padded>
                  <Button
                    label={t`End the year`}
                    variant="danger"
                    busy={busy}
                    disabled={sum('classes') === 0}
                    onPress={() => endYear().catch(toastError)}
                  />
                </Column>
              </>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
