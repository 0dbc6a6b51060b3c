import type { AttendanceNote, NoteKind } from '@classroom/contract/attendance';
import { addDays } from '@classroom/contract/days';
import type { Child } from '@classroom/contract/fields';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { ChildAvatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { DaySelect } from '@/ui/DaySelect';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Section, Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space, useIsWide } from '@/ui/theme/metrics';
import { FirstStep } from '../joining/JoinStatus';
import { childrenIn } from '../joining/scope';
import { confirmNotes } from './confirming';
import { NoteDialog } from './NoteDialog';
import { NoteRow } from './NoteRow';
import { kindLooks } from './words';

const kinds = Object.keys(kindLooks) as NoteKind[];

function FamilyNotes() {
  const { t } = useLingui();
  const [writing, setWriting] = useState<{ child: Child; kind: NoteKind }>();
  const children = childrenIn(useMe().classes);
  const notes = useQuery('GET /api/attendance-notes', children.length > 0 ? { query: {} } : null, {
    staleOn: ['attendance'],
  });
  if (children.length === 0) return <FirstStep />;
  return (
    <Loaded query={notes}>
      {({ today, items }) => (
        <>
          {children.map((child) => (
            <Sheet key={child.id} padded role="group" aria-label={child.firstName}>
              <Inline gap="m">
                <ChildAvatar id={child.id} size={44} />
                <Text variant="heading" level={2} style={{ flex: 1 }}>
                  {child.firstName}
                </Text>
              </Inline>
              <Inline wrap>
                {kinds.map((kind) => (
                  <Button
                    key={kind}
                    label={t(kindLooks[kind].label)}
                    icon={kindLooks[kind].icon}
                    variant="tonal"
                    style={{ flexGrow: 1 }}
                    onPress={() => setWriting({ child, kind })}
                  />
                ))}
              </Inline>
            </Sheet>
          ))}
          {items.length > 0 && (
            <Section title={t`Your notes`}>
              {items.map((note) => (
                <NoteRow key={note.id} note={note} />
              ))}
            </Section>
          )}
          {writing && <NoteDialog {...writing} today={today} onClose={() => setWriting(undefined)} />}
        </>
      )}
    </Loaded>
  );
}

function NotesOfKind({ kind, notes }: { kind: NoteKind; notes: AttendanceNote[] }) {
  const { t } = useLingui();
  const { name } = useMe();
  if (notes.length === 0) return null;
  // Who takes a child home is checked one note at a time.
  const waiting = kind === 'pickup' ? [] : notes.filter(({ can }) => can.confirm);
  return (
    <View role="group" aria-label={t(kindLooks[kind].label)}>
      <Section
        title={`${t(kindLooks[kind].label)} (${formatNumber(notes.length)})`}
        action={
          waiting.length > 1 && <Button label={t`Confirm all`} compact onPress={() => confirmNotes(waiting, name)} />
        }
      >
        {notes.map((note) => (
          <NoteRow key={note.id} note={note} />
        ))}
      </Section>
    </View>
  );
}

function DayList() {
  const { t } = useLingui();
  const [chosen, setChosen] = useState<string>();
  const notes = useQuery('GET /api/attendance-notes', { query: { day: chosen } }, { staleOn: ['attendance'] });
  const day = chosen ?? notes.data?.today;
  return (
    <>
      {day && (
        <Inline style={{ paddingHorizontal: space.s }}>
          <IconButton icon="chevron-left" label={t`Previous day`} onPress={() => setChosen(addDays(day, -1))} />
          <View style={{ flex: 1 }}>
            <DaySelect label={t`Day`} hideLabel value={day} onChange={setChosen} />
          </View>
          <IconButton icon="chevron-right" label={t`Next day`} onPress={() => setChosen(addDays(day, 1))} />
        </Inline>
      )}
      <Loaded query={notes}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              doodle="school"
              title={t`No notes for this day`}
              text={t`When a family reports an absence, a late arrival or a pickup, it appears here.`}
            />
          ) : (
            kinds.map((kind) => (
              <NotesOfKind key={kind} kind={kind} notes={items.filter((note) => note.kind === kind)} />
            ))
          )
        }
      </Loaded>
    </>
  );
}

export function AttendanceScreen() {
  const { t } = useLingui();
  const hasSidebar = useIsWide();
  return (
    <Screen title={t`Absence notes`} back={hasSidebar ? undefined : '/'}>
      {useMe().role === 'parent' ? <FamilyNotes /> : <DayList />}
    </Screen>
  );
}
