import type { Role } from '@classroom/contract/roles';
import type { Generated } from 'kysely';
import type { Instant } from './columns';

export interface StoryTables {
  photos: {
    id: string;
    ownerId: string;
    folder: string;
    width: number;
    height: number;
    placeholder: string;
    createdAt: Instant;
  };
  posts: {
    id: string;
    authorId: string;
    text: string;
    lang: string;
    commentsOpen: boolean;
    postedAt: Instant;
    editedAt: Instant | null;
    title: Generated<string>;
    pinned: Generated<boolean>;
    urgent: Generated<boolean>;
    districtWide: Generated<boolean>;
    nudgedAt: Instant | null;
  };
  postAudiences: { postId: string; classId: string; postedAt: Instant; forAdults: Generated<boolean> };
  postPhotos: { postId: string; photoId: string; position: number; description: string };
  likes: { postId: string; userId: string };
  comments: {
    id: string;
    postId: string;
    authorId: string;
    fromTeacher: boolean;
    classId: string | null;
    privateTo: string | null;
    replyToId: string | null;
    text: string;
    lang: string;
    createdAt: Instant;
  };

  'access.postReaders': {
    archived: boolean;
    postId: string;
    /** Null for a post to a whole school. */
    classId: string | null;
    userId: string;
    role: Role;
    studentId: string | null;
  };
  'access.postEditors': { postId: string; userId: string; role: Role };
  'access.commentReaders': { commentId: string; postId: string; userId: string; role: Role };
  'access.heldPhotos': { photoId: string };
  'access.photoViewers': { photoId: string; userId: string; role: Role };
}
