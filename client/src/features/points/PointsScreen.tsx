import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useMe } from '@/sync/session';
import { Screen } from '@/ui/Screen';
import { FirstStep } from '../joining/JoinStatus';
import { ScopeChips } from '../joining/ScopeSwitcher';
import { useScope } from '../joining/scope';
import { UnsentAwards } from '../watch/UnsentAwards';
import { ChildPoints } from './ChildPoints';
import { ClassGrid } from './ClassGrid';

/** A teacher's class, or one child: the one in the address, else the switcher's, else the first. */
export function PointsScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { role, classes } = useMe();
  const { filter } = useScope({ oneOnly: true }).current;
  const room = classes.find((each) => each.id === filter.classId) ?? classes[0];
  if (role === 'teacher' && room && !id) return <ClassGrid key={room.id} classId={room.id} className={room.name} />;

  const studentId = id ?? filter.studentId ?? room?.children[0]?.id;
  return (
    <Screen
      title={role === 'student' ? t`My points` : t`Points`}
      back={id ? '/points' : undefined}
      toolbar={!id && Boolean(filter.studentId) && <ScopeChips oneOnly />}
    >
      {!id && <UnsentAwards />}
      {studentId ? <ChildPoints key={studentId} studentId={studentId} /> : <FirstStep />}
    </Screen>
  );
}
