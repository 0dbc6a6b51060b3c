import { limits } from '@classroom/contract/limits';
import type { Subscription } from '@classroom/contract/premium';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api } from '@/sync/api';
import { refreshMe } from '@/sync/session';
import { refresh } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { CopyButton } from '@/ui/CopyButton';
import { confirm } from '@/ui/confirm';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { toast, toastError } from '@/ui/toast';

export async function removeFromFamily(userId: string, question: { title: string; action: string }): Promise<void> {
  if (!(await confirm({ ...question, danger: true }))) return;
  await api('DELETE /api/family/members/:userId', { params: { userId } })
    .then(() => Promise.all([refreshMe(), refresh('GET /api/me/subscription')]))
    .catch(toastError);
}

export function FamilyPlan({ members, can }: Subscription) {
  const { t } = useLingui();
  const [link, setLink] = useState<string>();
  const [taken, places] = [members.length, limits.familyMembers];
  if (!can.invite && taken === 0) return null;

  async function voidLinks() {
    await api('DELETE /api/family/invitations');
    setLink(undefined);
    toast(t`Unused links no longer work`);
  }

  return (
    <>
      <Section
        title={t`Your family`}
        hint={t`${taken} of ${places} places taken. Members share premium, and see nothing about your children.`}
      >
        {members.map(({ id, name }) => (
          <Row
            key={id}
            start={<AdultAvatar name={name} />}
            title={name}
            actions={
              <IconButton
                icon="close"
                label={t`Remove ${name}`}
                onPress={() => removeFromFamily(id, { title: t`Remove ${name} from your plan?`, action: t`Remove` })}
              />
            }
          />
        ))}
        {can.invite && taken < places && (
          <Row
            icon="account-plus-outline"
            title={t`Invite someone`}
            onPress={() => api('POST /api/family/invitations').then(({ url }) => setLink(url), toastError)}
          />
        )}
      </Section>
      {link && (
        <Dialog
          title={t`Invite someone`}
          onClose={() => setLink(undefined)}
          actions={
            <>
              <CopyButton label={t`Copy link`} text={link} />
              <Button label={t`Cancel all unused links`} variant="text" onPress={() => voidLinks().catch(toastError)} />
            </>
          }
        >
          <TextField
            label={t`Invitation link`}
            hint={t`Send it to one person. It works once, for 7 days.`}
            readOnly
            selectTextOnFocus
            value={link}
            onChange={() => {}}
          />
        </Dialog>
      )}
    </>
  );
}
