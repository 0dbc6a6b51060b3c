import type { RosterImport } from '@classroom/contract/rosters';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api } from '@/sync/api';
import { Button } from '@/ui/Button';
import { Column, Inline } from '@/ui/layout';
import { Meter } from '@/ui/Meter';
import { Note } from '@/ui/Note';
import { Sheet } from '@/ui/Sheet';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { toastError } from '@/ui/toast';
import { CheckboxRow } from '@/ui/toggles';
import { Changes, Findings, Problems } from './Preview';
import { describeRefusal } from './words';

/** With no `value`, nothing can tell how far it has got. */
export function Working({ label, value }: { label: string; value?: number }) {
  return (
    <Sheet padded>
      <Inline gap="m">
        {value === undefined && <Spinner />}
        <Text role="status">{label}</Text>
      </Inline>
      {value !== undefined && <Meter label={label} value={value} />}
    </Sheet>
  );
}

function Apply({ job, onChange }: { job: RosterImport; onChange: (job: RosterImport) => void }) {
  const { t } = useLingui();
  const [confirmWithdrawals, setConfirmed] = useState(false);
  const [busy, setBusy] = useState(false);
  const hardHit = job.plan?.hardHit ?? [];

  function apply() {
    setBusy(true);
    api('POST /api/imports/:importId/apply', { params: { importId: job.id }, body: { confirmWithdrawals } })
      .then(onChange, toastError)
      .finally(() => setBusy(false));
  }

  return (
    <Column padded gap="m">
      {hardHit.length > 0 && (
        <>
          <Note
            tone="error"
            icon="alert-circle-outline"
            title={t`Is this file complete?`}
            text={hardHit
              .map(({ schoolName, what, losing, of }) =>
                what === 'guardians'
                  ? t`${schoolName} would lose ${losing} of its ${of} guardians.`
                  : t`${schoolName} would lose ${losing} of its ${of} places in classes.`,
              )
              .join('\n')}
          />
          <CheckboxRow title={t`Yes, withdraw them`} value={confirmWithdrawals} onChange={setConfirmed} />
        </>
      )}
      <Button
        label={t`Import`}
        icon="check"
        busy={busy}
        disabled={hardHit.length > 0 && !confirmWithdrawals}
        onPress={apply}
      />
      <Text variant="detail">
        {t`Nothing has changed yet.`}{' '}
        {job.pausesServer &&
          t`This server uses its built-in database, so a large import pauses the app for everyone until it is done.`}
      </Text>
    </Column>
  );
}

/** One import, in whichever state it is. */
export function ImportProgress({ job, onChange }: { job: RosterImport; onChange: (job: RosterImport) => void }) {
  const { t } = useLingui();
  const { status, reading, plan, refusal } = job;
  if (status === 'reading') return <Working label={t`Reading the roster…`} value={job.progress} />;
  if (status === 'applying')
    return <Working label={t`Importing…`} value={job.pausesServer ? undefined : job.progress} />;
  if (refusal || !reading || !plan) {
    return (
      <Column padded>
        <Note
          tone="error"
          icon="alert-circle-outline"
          title={t`Nothing was imported`}
          text={refusal ? describeRefusal(refusal) : undefined}
        />
      </Column>
    );
  }
  return (
    <>
      {status === 'applied' && (
        <Column padded>
          <Note tone="good" icon="check" title={t`The roster is imported`} />
        </Column>
      )}
      <Changes {...{ reading, plan }} />
      <Problems reading={reading} />
      {status === 'previewed' && <Apply {...{ job, onChange }} />}
      <Findings {...{ reading, plan }} />
    </>
  );
}
