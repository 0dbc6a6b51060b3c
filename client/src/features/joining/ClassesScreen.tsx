import { useLocalSearchParams } from 'expo-router';
import { useMe } from '@/sync/session';
import { SplitView } from '@/ui/SplitView';
import { ClassList } from './ClassList';
import { RosterScreen } from './RosterScreen';

/** A teacher's few classes sit beside the open one. An administrator's many get a table of their own. */
export function ClassesScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const { role, classes } = useMe();
  const first = classes[0]?.id;
  const roster = id ? <RosterScreen key={id} classId={id} /> : undefined;
  if (role !== 'teacher' || !first) return roster ?? <ClassList />;
  return <SplitView list={<ClassList openId={id} />} detail={roster} placeholder={<RosterScreen classId={first} />} />;
}
