import type { SkillKey } from '@classroom/contract/points';
import type { Role } from '@classroom/contract/roles';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface ClassroomTables {
  albums: { id: string; classId: string; title: string; createdAt: Instant };
  albumPhotos: { albumId: string; photoId: string; description: string; position: Generated<number> };
  wishlistItems: {
    id: string;
    classId: string;
    name: string;
    lang: string;
    photoId: string | null;
    qtyNeeded: number;
    createdAt: Instant;
  };
  claims: {
    id: string;
    itemId: string;
    parentId: string;
    qty: number;
    createdAt: Instant;
    cancelled: Generated<boolean>;
    brought: Generated<boolean>;
  };
  studentCodes: { studentId: string; codeHash: string; expiresAt: Instant };
  skills: {
    id: Generated<string>;
    classId: string;
    name: string;
    key: SkillKey | null;
    value: number;
    position: Generated<number>;
    deleted: Generated<boolean>;
  };
  awards: {
    id: string;
    studentId: string;
    classId: string;
    skillName: string;
    skillKey: SkillKey | null;
    value: number;
    awardedBy: string;
    source: 'phone' | 'watch';
    createdAt: Instant;
    summaryAt: Instant;
    undone: Generated<boolean>;
  };

  'access.classAdults': { archived: boolean; classId: string; userId: string; role: Role; studentId: string | null };
  'access.pointReaders': { studentId: string; classId: string; userId: string; role: Role };
}
