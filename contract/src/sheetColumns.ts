/** What a column of a plain sheet can hold. A sheet may have several of each guardian column. */
export const sheetColumns = [
  'school',
  'class',
  'teacher',
  'teacherEmail',
  'studentId',
  'firstName',
  'lastName',
  'fullName',
  'grade',
  'guardianName',
  'guardianFirstName',
  'guardianLastName',
  'guardianEmail',
  'guardianLanguage',
  'ignored',
] as const;
export type SheetColumn = (typeof sheetColumns)[number];
