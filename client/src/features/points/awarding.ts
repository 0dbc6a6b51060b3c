import type { ClassPoints, Skill } from '@classroom/contract/points';
import { t } from '@lingui/core/macro';
import { create } from 'zustand';
import { feel } from '@/device/haptics';
import { newId } from '@/device/ids';
import { formatSigned } from '@/i18n/format';
import { api, isNoAnswer } from '@/sync/api';
import { optimistic, refresh } from '@/sync/useQuery';
import { afterPaint } from '@/ui/afterPaint';
import { errorMessage } from '@/ui/errorMessage';
import { toast, toastError } from '@/ui/toast';
import { skillLabel } from './skillLabel';

const useJustGiven = create<{ studentIds: string[]; value: number }[]>(() => []);

/** A student's points that the cache does not hold yet. They show first, since the cache draws the whole screen again. */
export function usePointsJustGiven(studentId: string): number {
  return useJustGiven((awards) =>
    awards.reduce((sum, { studentIds, value }) => (studentIds.includes(studentId) ? sum + value : sum), 0),
  );
}

export function undoAward(awardId: string): Promise<void> {
  return api('DELETE /api/awards/:awardId', { params: { awardId } }).then(
    () => refresh('GET /api/classes/:classId/points'),
    toastError,
  );
}

/** Shows at once. A retry keeps the award's id, so one whose reply was lost still counts once. */
export async function giveAward(
  classId: string,
  skill: Skill,
  studentIds: string[],
  who: string,
  id = newId(),
): Promise<void> {
  const raise = (points: ClassPoints): ClassPoints =>
    points.skills.some((each) => each.id === skill.id)
      ? {
          ...points,
          students: points.students.map((student) =>
            studentIds.includes(student.id) ? { ...student, subtotal: student.subtotal + skill.value } : student,
          ),
        }
      : points;
  const given = { studentIds, value: skill.value };
  useJustGiven.setState((awards) => [...awards, given], true);
  await new Promise<void>(afterPaint);
  // In the same turn as the cache gains it, so that it never shows twice or not at all.
  useJustGiven.setState((awards) => awards.filter((each) => each !== given), true);
  try {
    await optimistic({ 'GET /api/classes/:classId/points': raise }, () =>
      api('POST /api/classes/:classId/awards', { params: { classId }, body: { id, skillId: skill.id, studentIds } }),
    );
    feel('done');
    toast(`${who}: ${formatSigned(skill.value)} ${skillLabel(skill.name, skill.key)}`, {
      action: { label: t`Undo`, onPress: () => undoAward(id) },
    });
  } catch (error) {
    feel('failed');
    const again = { label: t`Retry`, onPress: () => giveAward(classId, skill, studentIds, who, id) };
    toast(errorMessage(error), { failed: true, action: isNoAnswer(error) ? again : undefined });
  }
}
