import { useLingui } from '@lingui/react/macro';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Touchable } from '@/ui/Touchable';
import { space } from '@/ui/theme/metrics';
import { Scoreboard } from './Scoreboard';

/** The top of a student's Home. Nothing for anyone else. */
export function Greeting() {
  const { t } = useLingui();
  const { role, classes } = useMe();
  const child = role === 'student' ? classes[0]?.children[0] : undefined;
  const { data } = useQuery('GET /api/students/:studentId/points', child ? { params: { studentId: child.id } } : null, {
    staleOn: ['points'],
  });
  if (!data) return null;
  const name = data.child.firstName;
  return (
    <Touchable href="/points" style={{ marginVertical: space.m }}>
      <Scoreboard child={data.child} heading={t`Hi, ${name}!`} total={data.total} />
    </Touchable>
  );
}
