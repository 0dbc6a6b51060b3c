import type { ClassTables } from './classes';
import type { MessageTables } from './messages';
import type { PeopleTables } from './people';
import type { PlatformTables } from './platform';
import type { StoryTables } from './stories';

export type Tables = PlatformTables & PeopleTables & ClassTables & StoryTables & MessageTables;
