import type { ImportRefusal, SheetHeading } from '@classroom/contract/rosters';

/** Nothing can be imported. A sheet's headings come along, so that its columns can be corrected. */
export class Refused extends Error {
  readonly refusal: ImportRefusal;
  readonly headings: SheetHeading[];

  constructor(cause: ImportRefusal['cause'], value = '', headings: SheetHeading[] = []) {
    super(`${cause} ${value}`);
    this.refusal = { cause, value };
    this.headings = headings;
  }
}
