import { displayName, type StudentName } from '@classroom/contract/studentNames';
import { matchesSearch } from '@/ui/search';

type Student = StudentName & { id: string };

/** Namesakes get a tag from their id, which unlike a running number stays the same when the class changes. */
export function nameInClass(student: Student, classmates: Student[]): string {
  const name = displayName(student);
  const isShared = classmates.some((other) => other.id !== student.id && displayName(other) === name);
  return isShared ? `${name} #${student.id.slice(-4).toUpperCase()}` : name;
}

const alike = (one: string, other: string): boolean => matchesSearch(one, other) && matchesSearch(other, one);

/** Best first: the child whom the school knows as this parent's, the same name, then a shorter or longer form of it. */
export function likelyMatches<T extends Student>(
  request: StudentName & { knownStudentId: string | null },
  students: T[],
): T[] {
  function likeness({ id, firstName, lastInitial }: Student): number {
    if (id === request.knownStudentId) return 4;
    const sameInitial = alike(lastInitial, request.lastInitial);
    if (alike(firstName, request.firstName)) return sameInitial ? 3 : 2;
    const shorter = Math.min(firstName.length, request.firstName.length);
    return sameInitial && alike(firstName.slice(0, shorter), request.firstName.slice(0, shorter)) ? 1 : 0;
  }
  return students.filter((student) => likeness(student) > 0).sort((one, other) => likeness(other) - likeness(one));
}
