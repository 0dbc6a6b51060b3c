/** Each is reached at that many positive points. Deductions do not count against them. */
export const milestones = [1, 10, 25, 50, 100, 200, 500] as const;

export const UNDO_MINUTES = 10;
