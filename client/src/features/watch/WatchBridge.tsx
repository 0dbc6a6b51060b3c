import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useStore } from 'zustand';
import { watch } from '@/device/watch';
import { useDirection } from '@/i18n/direction';
import { formatSigned } from '@/i18n/format';
import { useAccount } from '@/sync/account';
import { useOutbox } from '@/sync/outbox';
import { useMe, useSession } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { toast } from '@/ui/toast';
import { nameInClass } from '../joining/matching';
import { useScope } from '../joining/scope';
import { skillLabel } from '../points/skillLabel';
import { awardStatus } from './awardStatus';
import { inboxOf } from './inbox';
import type { Room, WatchState } from './messages';

/** The rest are on the phone. A state that is too large is not delivered at all. */
const MOST_REFUSALS = 10;

/** Keeps the watch in step with the phone, signed in or not. It draws nothing. */
export function WatchBridge() {
  const session = useSession();
  const { key } = useAccount();
  if (!watch) return null;
  if (session.me?.role === 'teacher') return <TeachersWatch key={key} />;
  const userId = session.status === 'signedOut' ? session.returningId : session.me?.id;
  return userId === undefined ? null : <EmptyWatch userId={userId} />;
}

function useShownOnWatch(empty: string, content: Omit<WatchState, 'words' | 'rightToLeft'>): void {
  const { t } = useLingui();
  const state: WatchState = {
    ...content,
    rightToLeft: useDirection() === 'rtl',
    words: { empty, award: t`Give points`, waiting: t`Waiting for iPhone`, refused: t`Not counted` },
  };
  const json = JSON.stringify(state);
  useEffect(() => watch?.show(JSON.parse(json)), [json]);
}

/** A teacher who acts as a parent, or whose login has expired, keeps her id here, so her awards wait on the watch. */
function EmptyWatch({ userId }: { userId: string | null }) {
  const { t } = useLingui();
  useShownOnWatch(t`Sign in as a teacher on your iPhone.`, { userId, room: null, received: [], refused: [] });
  return null;
}

/** The class that Points shows, if an award can be made in it. */
function useCurrentRoom(): Room | null {
  const { classes } = useMe();
  const { classId } = useScope({ oneOnly: true }).current.filter;
  const room = classes.find(({ id }) => id === classId) ?? classes[0];
  const { data } = useQuery('GET /api/classes/:classId/points', room ? { params: { classId: room.id } } : null, {
    staleOn: ['points', 'roster'],
  });
  if (!room || !data?.students.length || !data.skills.length) return null;
  return {
    id: room.id,
    name: room.name,
    students: data.students.map((student) => ({ id: student.id, label: nameInClass(student, data.students) })),
    skills: data.skills.map(({ id, name, key, value }) => ({
      id,
      label: `${formatSigned(value)} ${skillLabel(name, key)}`,
    })),
  };
}

function TeachersWatch() {
  const { t } = useLingui();
  const account = useAccount();
  const inbox = inboxOf(account);
  useEffect(() => watch?.listen(inbox.receive), [inbox]);

  const failed = useOutbox('watchAward').filter(({ failure }) => failure);
  const toldOf = useRef(0);
  useEffect(() => {
    if (failed.length > toldOf.current) {
      const action = { label: t`Open`, onPress: () => router.navigate('/points') };
      toast(t`An award from your watch wasn't counted.`, { failed: true, action });
    }
    toldOf.current = failed.length;
  }, [failed.length, t]);

  useShownOnWatch(t`Open a class with students and skills on your iPhone.`, {
    userId: account.userId,
    room: useCurrentRoom(),
    received: useStore(inbox.received),
    refused: failed
      .slice(-MOST_REFUSALS)
      .map((award) => ({ id: award.id, label: award.content.label, reason: awardStatus(award).reason ?? '' })),
  });
  return null;
}
