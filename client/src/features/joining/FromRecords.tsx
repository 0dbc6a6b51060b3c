import type { Roster } from '@classroom/contract/joining';
import { displayName } from '@classroom/contract/studentNames';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api } from '@/sync/api';
import { refresh } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { toast, toastError } from '@/ui/toast';
import { rejectLink } from './Requests';

const SHOWN_AT_FIRST = 3;

export function FromRecords({ roster, onChange }: { roster: Roster; onChange: (roster: Roster) => void }) {
  const { t } = useLingui();
  const [all, setAll] = useState(false);
  const [busy, setBusy] = useState(false);
  const links = roster.pending.filter(({ fromRecords, canDecide }) => fromRecords && canDecide);
  const count = links.length;

  async function approveAll() {
    setBusy(true);
    const { approved } = await api('POST /api/links/approve-from-records').finally(() => setBusy(false));
    toast(plural(approved, { one: '# guardian approved', other: '# guardians approved' }));
    await refresh('GET /api/classes/:classId');
  }

  if (count === 0) return null;
  return (
    <Section
      title={t`From the school's records`}
      hint={t`Reject anyone who should not see a child's class, then approve the rest.`}
    >
      {links.slice(0, all ? undefined : SHOWN_AT_FIRST).map((link) => {
        const [name, child] = [link.parent.name, displayName(link)];
        const rejection = (
          <IconButton
            icon="close"
            label={t`Reject ${name}`}
            onPress={() => rejectLink(link, onChange).catch(toastError)}
          />
        );
        return (
          <Row
            key={link.linkId}
            start={<AdultAvatar name={name} />}
            title={name}
            detail={t`Parent of ${child}`}
            actions={rejection}
          />
        );
      })}
      {!all && count > SHOWN_AT_FIRST && (
        <Row icon="chevron-down" title={t`Show all ${count}`} onPress={() => setAll(true)} />
      )}
      <Column padded>
        <Button
          label={t`Approve for all my classes`}
          icon="check-all"
          busy={busy}
          onPress={() => approveAll().catch(toastError)}
        />
      </Column>
    </Section>
  );
}
