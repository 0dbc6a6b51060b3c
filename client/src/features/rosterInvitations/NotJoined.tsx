import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { formatNumber } from '@/i18n/format';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { toast, toastError } from '@/ui/toast';
import { printInvitations } from './printing';

/** Those from an import who have no account yet: in one class, or in all of the viewer's schools. */
export function NotJoined({ inClass }: { inClass?: { id: string; name: string } }) {
  const { t } = useLingui();
  const scope = { classId: inClass?.id };
  const query = useQuery('GET /api/roster-invitations', { query: scope }, { staleOn: ['roster', 'imports'] });
  const { teachers = 0, guardians = 0, mailable = 0 } = query.data ?? {};

  async function mail() {
    const { sent } = await api('POST /api/roster-invitations/mail', { body: scope });
    toast(plural(sent, { one: '# invitation is on its way', other: '# invitations are on their way' }));
    await query.refresh();
  }

  if (teachers + guardians === 0) return null;
  const counts = [
    teachers > 0 && `${t`Teachers`}: ${formatNumber(teachers)}`,
    guardians > 0 && `${t`Guardians`}: ${formatNumber(guardians)}`,
  ];
  return (
    <Section
      title={t`Not joined yet`}
      hint={inClass ? undefined : t`Print a family's invitation from its class. Get a teacher's link under Staff.`}
    >
      <Row icon="account-clock-outline" title={counts.filter(Boolean).join(' · ')} />
      {mailable > 0 && (
        <Row
          icon="email-outline"
          title={plural(mailable, { one: 'Email # invitation', other: 'Email # invitations' })}
          onPress={() => mail().catch(toastError)}
        />
      )}
      {inClass && (
        <Row
          icon="printer-outline"
          title={t`Print personal invitations`}
          detail={t`One page for each, in their language and in English`}
          onPress={() => printInvitations(inClass.id, inClass.name).catch(toastError)}
        />
      )}
    </Section>
  );
}
