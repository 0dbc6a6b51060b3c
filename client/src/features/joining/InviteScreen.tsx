import type { ClassCode, Roster } from '@classroom/contract/joining';
import { t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { print } from '@/device/print';
import { html } from '@/device/print/page';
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
import { printedQr, qrOf } from './qr';

function printHandout({ name, schoolName, teachers }: Roster, { code, joinLink }: ClassCode): Promise<void> {
  const address = joinLink.replace(/\/[^/]+$/, '');
  return print(
    name,
    html`<div style="text-align:center">
      <p>${schoolName}</p>
      <h1 style="font-size:30pt">${t`Join ${name}`}</h1>
      <p>${teachers.map((teacher) => teacher.name).join(', ')}</p>
      <p>${t`See photos and news from class, and message the teacher.`}</p>
      ${printedQr(joinLink, 85)}
      <h2>${t`Point your phone's camera at this code`}</h2>
      <p>${t`Or open this address and enter the code. There is nothing to install.`}</p>
      <p dir="ltr">${address}</p>
      <p dir="ltr" style="font:bold 40pt Georgia,serif;letter-spacing:6pt;margin:0;font-variant-numeric:lining-nums">${code}</p>
    </div>`,
  );
}

function Invitation({
  roster,
  code,
  onChange,
}: {
  roster: Roster;
  code: ClassCode;
  onChange: (roster: Roster) => void;
}) {
  const params = { classId: roster.id };
  const { size, path } = qrOf(code.joinLink);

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
          <View role="img" accessible aria-label={t`QR code for joining the class`} style={{ alignSelf: 'center' }}>
            <Svg width={248} height={248} viewBox={`0 0 ${size} ${size}`}>
              <Rect width={size} height={size} rx={1.5} fill="#fff" />
              <Path d={path} fill="#000" />
            </Svg>
          </View>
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
        {code.active && (
          <Row
            icon="printer-outline"
            title={t`Print a handout`}
            onPress={() => printHandout(roster, code).catch(toastError)}
          />
        )}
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
