import type { ClassPoints, Skill } from '@classroom/contract/points';
import { t } from '@lingui/core/macro';
import { feel } from '@/device/haptics';
import { newId } from '@/device/ids';
import { formatSigned } from '@/i18n/format';
import { api, isNoAnswer } from '@/sync/api';
import { optimistic, refresh } from '@/sync/useQuery';
import { errorMessage } from '@/ui/errorMessage';
import { toast, toastError } from '@/ui/toast';
import { skillLabel } from './skillLabel';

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
