import type { Roster } from '@classroom/contract/joining';
import type { StudentCard } from '@classroom/contract/studentCodes';
import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { print } from '@/device/print';
import { html } from '@/device/print/page';
import { formatDateTime } from '@/i18n/format';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { ChildAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toastError } from '@/ui/toast';
import { nameInClass } from '../joining/matching';
import { printedQr } from '../joining/qr';

const spaced = (code: string): string => `${code.slice(0, 4)} ${code.slice(4)}`;

function printCards({ name, students }: Roster, cards: StudentCard[]): Promise<void> {
  const cells = cards.map(
    (
      card,
    ) => html`<div style="display:inline-block;box-sizing:border-box;width:33%;padding:2.5mm;border:1px dashed #777;text-align:center;vertical-align:top;break-inside:avoid">
      <h2 dir="auto" style="font-size:15pt;margin:0">${nameInClass(card, students)}</h2>
      ${printedQr(card.link, 30)}
      <div dir="ltr" style="font:bold 17pt monospace">${spaced(card.code)}</div>
      <div style="font-size:8pt;overflow-wrap:anywhere">${card.link.replace(/^\w+:\/\/|\/[^/]+$/g, '')}<br>${t`Works once, within 24 hours`}</div>
    </div>`,
  );
  return print(name, html`${cells}`);
}

function Devices({ roster, onChange }: { roster: Roster; onChange: (roster: Roster) => void }) {
  const devices = roster.students.flatMap((student) => student.devices.map((device) => ({ ...device, student })));
  const signOut = (loginId: string) =>
    api('DELETE /api/classes/:classId/student-logins/:loginId', { params: { classId: roster.id, loginId } }).then(
      onChange,
      toastError,
    );
  if (devices.length === 0) return null;
  return (
    <Section title={t`Signed in now`}>
      {devices.map(({ loginId, since, student }) => {
        const name = nameInClass(student, roster.students);
        return (
          <Row
            key={loginId}
            start={<ChildAvatar id={student.id} />}
            title={name}
            detail={formatDateTime(since)}
            actions={
              <Button
                label={t`Sign out`}
                aria-label={t`Sign out ${name}`}
                variant="text"
                compact
                onPress={() => signOut(loginId)}
              />
            }
          />
        );
      })}
    </Section>
  );
}

export function StudentCodesScreen() {
  const { id: classId } = useLocalSearchParams<{ id: string }>();
  const query = useQuery('GET /api/classes/:classId', { params: { classId } }, { staleOn: ['roster'] });
  // Held in memory only: the server keeps no readable copy, and neither should the device.
  const [cards, setCards] = useState<StudentCard[]>([]);
  const [busy, setBusy] = useState(false);
  const students = query.data?.students ?? [];

  async function issue(studentIds: string[]) {
    setBusy(true);
    try {
      const { items } = await api('POST /api/classes/:classId/student-codes', {
        params: { classId },
        body: { studentIds },
      });
      setCards((made) => [...made.filter(({ id }) => !studentIds.includes(id)), ...items]);
    } catch (error) {
      toastError(error);
    }
    setBusy(false);
  }

  const lacking = students.filter(({ id }) => !cards.some((card) => card.id === id)).map(({ id }) => id);
  return (
    <Screen
      title={t`Student codes`}
      subtitle={query.data?.name}
      back={`/classes/${classId}`}
      footer={
        <Column padded gap="s">
          {cards.length > 0 && (
            <Button
              label={plural(cards.length, { one: 'Print # card', other: 'Print # cards' })}
              icon="printer-outline"
              onPress={() => query.data && printCards(query.data, cards).catch(toastError)}
            />
          )}
          {lacking.length > 0 && (
            <Button
              label={t`Make codes for everyone`}
              variant={cards.length > 0 ? 'text' : 'filled'}
              busy={busy}
              onPress={() => issue(lacking)}
            />
          )}
        </Column>
      }
    >
      <Loaded query={query}>
        {(roster) => (
          <>
            <Devices roster={roster} onChange={query.set} />
            <Section
              title={t`Sign-in codes`}
              hint={t`A code signs one student in on one device, to see their points and the class story. It works once, within 24 hours, and is shown only now.`}
            >
              {students.map((student) => {
                const [name, card] = [nameInClass(student, roster.students), cards.find(({ id }) => id === student.id)];
                return (
                  <Row
                    key={student.id}
                    start={<ChildAvatar id={student.id} />}
                    title={name}
                    end={
                      card && (
                        <Text variant="heading" testID="student-code" selectable style={{ writingDirection: 'ltr' }}>
                          {spaced(card.code)}
                        </Text>
                      )
                    }
                    actions={
                      !card && (
                        <Button
                          label={t`Make code`}
                          aria-label={t`Make a code for ${name}`}
                          variant="text"
                          compact
                          onPress={() => issue([student.id])}
                        />
                      )
                    }
                  />
                );
              })}
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
