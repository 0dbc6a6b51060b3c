import type { StudentRecord } from '@classroom/contract/students';
import { t } from '@lingui/core/macro';

export function classesOf({ withdrawn, classes }: StudentRecord): string {
  return withdrawn ? t`Withdrawn` : classes.map(({ name }) => name).join(', ') || t`In no class`;
}

/** Enough to tell two students of one name apart. */
export function factsOf(student: StudentRecord): string[] {
  const { sisId, grade } = student;
  return [classesOf(student), grade && t`Grade ${grade}`, sisId && `#${sisId}`].filter(
    (fact) => typeof fact === 'string',
  );
}
