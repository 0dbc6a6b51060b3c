import type { ClassPoints } from '@classroom/contract/points';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo, useEffect, useState } from 'react';
import { formatAgo } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { nameInClass } from '../joining/matching';
import { undoAward } from './awarding';
import { PointsPill } from './PointsPill';
import { skillLabel } from './skillLabel';

const MOST_NAMED = 3;

const AwardRow = memo(function AwardRow({ award, who }: { award: ClassPoints['recent'][number]; who: string }) {
  const { t } = useLingui();
  const { id, value, createdAt, undoMs } = award;
  const skill = skillLabel(award.skillName, award.skillKey);
  const [tooLate, setTooLate] = useState(false);
  useEffect(() => {
    if (undoMs === 0) return;
    const timer = setTimeout(() => setTooLate(true), undoMs);
    return () => clearTimeout(timer);
  }, [undoMs]);

  const undo = undoMs > 0 && !tooLate && (
    <Button
      label={t`Undo`}
      aria-label={t`Undo ${skill} for ${who}`}
      variant="text"
      compact
      onPress={() => undoAward(id)}
    />
  );
  return (
    <Row
      start={<PointsPill value={value} />}
      title={who}
      detail={`${skill} · ${formatAgo(createdAt)}`}
      actions={undo}
    />
  );
});

export const LatestAwards = memo(function LatestAwards({ recent, students }: Pick<ClassPoints, 'recent' | 'students'>) {
  const { t } = useLingui();
  if (recent.length === 0) return null;
  return (
    <Section title={t`Latest`}>
      {recent.map((award) => {
        const count = award.students.length;
        const who =
          count > MOST_NAMED
            ? plural(count, { one: '# student', other: '# students' })
            : award.students.map((student) => nameInClass(student, students)).join(', ');
        return <AwardRow key={award.id} award={award} who={who} />;
      })}
    </Section>
  );
});
