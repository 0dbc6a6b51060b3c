import type { ClassCode, Roster } from '@classroom/contract/joining';
import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { CopyButton } from '@/ui/CopyButton';
import { confirm } from '@/ui/confirm';
import { Loaded } from '@/ui/Loaded';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section, Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toastError } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';
import { CodeSlate } from './CodeSlate';
import { HandoutDialog } from './Handout';
import { QrCode } from './QrCode';

function Invitation({
  roster,
  code,
  onChange,
}: {
  roster: Roster;
  code: ClassCode;
  onChange: (roster: Roster) => void;
}) {
  const [printing, setPrinting] = useState(false);
  const params = { classId: roster.id };

  async function replace() {
    const question = {
      title: t`Replace the class code?`,
      message: t`The old code and printed handouts stop working. Families who have joined stay.`,
      action: t`Replace`,
      danger: true,
    };
    if (await confirm(question)) onChange(await api('POST /api/classes/:classId/code', { params }));
  }

  return (
    <>
      <CodeSlate code={code}>
        {code.active && <CopyButton label={t`Copy link`} text={code.joinLink} compact />}
      </CodeSlate>
      {code.active && (
        <Sheet padded>
          <QrCode text={code.joinLink} label={t`QR code for joining the class`} size={248} />
          <Text
            variant="detail"
            centered
          >{t`Families point their phone's camera at this. There is nothing to install, and you approve each one.`}</Text>
          {!code.phonesCanReach && (
            <Note
              icon="alert-circle-outline"
              title={t`Phones can't reach this address yet`}
              text={t`The server's address works only on its own computer. Whoever runs it needs to set PUBLIC_URL to its public https address. To try the demo on a phone, start it with --lan.`}
            />
          )}
        </Sheet>
      )}
      <Section>
        {code.active && <Row icon="printer-outline" title={t`Print a handout`} onPress={() => setPrinting(true)} />}
        <SwitchRow
          icon="account-plus-outline"
          title={t`Families can ask to join`}
          value={code.active}
          onChange={(codeActive) =>
            api('PATCH /api/classes/:classId', { params, body: { codeActive } }).then(onChange).catch(toastError)
          }
        />
        <Row icon="refresh" title={t`Replace the code`} onPress={() => replace().catch(toastError)} />
      </Section>
      {printing && <HandoutDialog {...{ roster, code }} onClose={() => setPrinting(false)} />}
    </>
  );
}

export function InviteScreen() {
  const { id: classId } = useLocalSearchParams<{ id: string }>();
  const query = useQuery('GET /api/classes/:classId', { params: { classId } }, { staleOn: ['roster'] });
  return (
    <Screen title={t`Invite families`} subtitle={query.data?.name} back={`/classes/${classId}`}>
      <Loaded query={query}>
        {(roster) =>
          roster.code ? (
            <Invitation roster={roster} code={roster.code} onChange={query.set} />
          ) : (
            <Note text={t`The class's teacher or the principal invites families.`} />
          )
        }
      </Loaded>
    </Screen>
  );
}
