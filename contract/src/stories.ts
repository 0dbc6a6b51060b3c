import { type } from 'arktype';
import { Ask } from './answers';
import { defineEndpoints } from './endpoint';
import { Child, Cursor, Id, Instant, Named, nameOf, optionalText, Person, requiredText, ScopeQuery } from './fields';
import { limits } from './limits';
import { Photo } from './photos';

export const Attachment = type({ id: Id, name: 'string', bytes: 'number' });
export type Attachment = typeof Attachment.infer;

export const Announcement = type({
  title: 'string',
  /** The school or district that it went to. Null for one to classes. */
  to: 'string | null',
  urgent: 'boolean',
  pinned: 'boolean',
  attachments: Attachment.array(),
  ask: Ask.or('null'),
});
export type Announcement = typeof Announcement.infer;

export const Story = type({
  id: Id,
  author: Person,
  text: 'string',
  lang: 'string',
  photos: Photo.array(),
  postedAt: Instant,
  edited: 'boolean',
  /** Of the classes that it went to, those that the viewer is in. */
  classes: Named.array(),
  /** A parent's own children in those classes. */
  children: Child.array(),
  likeCount: 'number',
  liked: 'boolean',
  /** Only the comments that the viewer may read. */
  commentCount: 'number',
  /** Whether new comments are shown to the class, or to its teachers only. */
  commentsOpen: 'boolean',
  /** Of a past year: its likes and comments can be read, and no more added. */
  archived: 'boolean',
  /** Whether this parent has had it on screen. */
  seen: 'boolean',
  announcement: Announcement.or('null'),
  /** A post to a whole school takes no likes or comments. Staff `oversee` its reach and answers in their own classes. */
  can: { react: 'boolean', edit: 'boolean', oversee: 'boolean' },
});
export type Story = typeof Story.infer;

export const Comment = type({
  id: Id,
  /** Null for another family's comment: families do not learn of each other. */
  authorName: 'string | null',
  fromTeacher: 'boolean',
  mine: 'boolean',
  text: 'string',
  lang: 'string',
  createdAt: Instant,
  /** Seen by the class's teachers and one family only. */
  private: 'boolean',
  replyToId: Id.or('null'),
  can: { reply: 'boolean', delete: 'boolean' },
});
export type Comment = typeof Comment.infer;

export const StoryContent = type({
  /** May be empty when there are photos. */
  text: optionalText(limits.text),
  photos: type({ id: Id, 'description?': optionalText(limits.photoDescription) })
    .array()
    .atMostLength(limits.photosPerStory),
  'commentsOpen?': 'boolean',
});
export type StoryContent = typeof StoryContent.infer;

export const NewStory = StoryContent.merge({
  classIds: Id.array().atLeastLength(1).atMostLength(limits.classesPerStory),
  /** An album of one of those classes, which gets the photos too. */
  'albumId?': Id,
});
export type NewStory = typeof NewStory.infer;

export const storyEndpoints = defineEndpoints({
  'GET /api/stories': {
    summary: "The feed, newest first: all of the viewer's classes, one class, or one child's classes",
    query: ScopeQuery.merge({ 'before?': Cursor }),
    reply: type({
      items: Story.array(),
      next: 'string | null',
      /** On the first page: what is pinned, and the last day's urgent alerts. */
      pinned: Story.array(),
    }),
  },
  'POST /api/stories': {
    summary: 'Post a story to one or more classes, under an id made by the caller. A repeat returns the first',
    body: NewStory.merge({ id: Id }),
    reply: Story,
  },
  'GET /api/stories/:storyId': { summary: 'One story', reply: Story },
  'PUT /api/stories/:storyId': {
    summary: 'Edit a story or an announcement',
    body: StoryContent.merge({ 'title?': nameOf(limits.title) }),
    reply: Story,
  },
  'DELETE /api/stories/:storyId': { summary: 'Delete a story' },
  'PUT /api/stories/:storyId/like': {
    summary: 'Like a story, or take the like back',
    body: type({ liked: 'boolean' }),
    reply: Story,
  },
  'GET /api/stories/:storyId/comments': {
    summary: 'The comments that the viewer may read, oldest first',
    query: type({ 'after?': Cursor }),
    reply: type({ items: Comment.array(), next: 'string | null' }),
  },
  'POST /api/stories/:storyId/comments': {
    summary: "Comment, under an id made by the caller. A teacher's reply is as private as the comment it answers",
    body: type({ id: Id, text: requiredText(limits.comment), 'replyToId?': Id }),
    reply: Comment,
  },
  'DELETE /api/comments/:commentId': { summary: 'Delete a comment, as its author or a teacher of the class' },
});
