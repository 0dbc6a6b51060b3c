import type { PhraseGroup } from './phrase';
import { attendance } from './topics/attendance';
import { courtesy } from './topics/courtesy';
import { events } from './topics/events';
import { health } from './topics/health';
import { learning } from './topics/learning';
import { pickup } from './topics/pickup';
import { supplies } from './topics/supplies';

/** Model-written. docs/interface.md says how to correct or add a phrase. */
export const phraseGroups: PhraseGroup[] = [
  ...courtesy,
  ...attendance,
  ...pickup,
  ...health,
  ...events,
  ...learning,
  ...supplies,
];
