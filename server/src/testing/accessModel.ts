/** The access rules as a principal would state them, with no SQL and none of the server's code. Everything is an id. */
export class AccessModel {
  readonly teacherOf = new Map<string, string>();
  /** Each student's classes so far, the present one last. */
  readonly history = new Map<string, string[]>();
  links: { id: string; parent: string; student: string }[] = [];
  bars: { id: string; parent: string; student: string }[] = [];
  readonly threads = new Map<string, { parent: string; teacher: string }>();

  classOf(student: string): string | undefined {
    return this.history.get(student)?.at(-1);
  }

  studentsIn(classId: string): string[] {
    return [...this.history.keys()].filter((student) => this.classOf(student) === classId);
  }

  isBarred(parent: string, student: string): boolean {
    return this.bars.some((bar) => bar.parent === parent && bar.student === student);
  }

  childrenOf(parent: string): string[] {
    return [...new Set(this.links.filter((link) => link.parent === parent).map((link) => link.student))];
  }

  classesOf(parent: string): string[] {
    return [...this.teacherOf.keys()].filter((id) =>
      this.childrenOf(parent).some((child) => this.classOf(child) === id),
    );
  }

  mayMessage(parent: string, teacher: string): boolean {
    return this.classesOf(parent).some((id) => this.teacherOf.get(id) === teacher);
  }

  threadsOf(parent: string): string[] {
    const taughtBarredChild = (teacher: string): boolean =>
      [...this.history].some(
        ([student, classes]) =>
          this.isBarred(parent, student) && classes.some((id) => this.teacherOf.get(id) === teacher),
      );
    return [...this.threads]
      .filter(([, thread]) => thread.parent === parent)
      .filter(([, { teacher }]) => this.mayMessage(parent, teacher) || !taughtBarredChild(teacher))
      .map(([id]) => id);
  }

  /** Without `student`, the approval makes a new one. */
  mayApprove(byOffice: boolean, parent: string, classId: string, student?: string): boolean {
    if (student && this.isBarred(parent, student)) return false;
    const inClass = this.bars.filter((bar) => this.classOf(bar.student) === classId);
    return byOffice || !inClass.some((bar) => !student || bar.student === student || bar.parent === parent);
  }

  approve(id: string, parent: string, student: string, classId: string): void {
    if (!this.history.has(student)) this.history.set(student, [classId]);
    this.unlink(parent, student);
    this.links.push({ id, parent, student });
  }

  unlink(parent: string, student: string): void {
    this.links = this.links.filter((link) => link.parent !== parent || link.student !== student);
  }

  bar(id: string, parent: string, student: string): void {
    if (!this.isBarred(parent, student)) this.bars.push({ id, parent, student });
    this.unlink(parent, student);
  }

  /** The new class's teacher approves each guardian anew. */
  transfer(student: string, classId: string): void {
    if (this.classOf(student) === classId) return;
    this.history.get(student)?.push(classId);
    this.links = this.links.filter((link) => link.student !== student);
  }
}
