import { type } from 'arktype';
import { NewAsk } from './answers';
import { defineEndpoints } from './endpoint';
import { Id, Named, nameOf } from './fields';
import { limits } from './limits';
import { Attachment, Story, StoryContent } from './stories';

/** It goes to `classIds` from a teacher, to `schoolId` from its administration, or to the `wholeDistrict` from its admin. */
export const NewAnnouncement = StoryContent.merge({
  title: nameOf(limits.title),
  'classIds?': Id.array().atMostLength(limits.classesPerStory),
  'schoolId?': Id,
  'wholeDistrict?': 'boolean',
  'attachmentIds?': Id.array().atMostLength(limits.attachments),
  'pinned?': 'boolean',
  /** For principals and district admins. It passes mutes and quiet hours, and its translation is free. */
  'urgent?': 'boolean',
  'ask?': NewAsk,
});
export type NewAnnouncement = typeof NewAnnouncement.infer;

export const announcementEndpoints = defineEndpoints({
  'POST /api/announcements': {
    summary: 'Announce something, under an id made by the caller. It is then read, edited and deleted as a story',
    body: NewAnnouncement.merge({ id: Id }),
    reply: Story,
  },
  'GET /api/announcements/schools': {
    summary: 'The schools that the viewer may announce to',
    reply: type({ items: Named.array(), can: { wholeDistrict: 'boolean', urgent: 'boolean' } }),
  },
  'PUT /api/stories/:storyId/pinned': {
    summary: 'Pin an announcement above the feed, or unpin it',
    body: type({ pinned: 'boolean' }),
  },
  'PUT /api/attachments/:attachmentId': {
    summary: 'Upload a PDF for an announcement, under an id made by the caller. A repeat returns the first',
    query: type({ name: nameOf(255) }),
    upload: { maxBytes: limits.attachmentBytes, roles: ['teacher', 'office', 'principal', 'district_admin'] },
    reply: Attachment,
  },
  'GET /api/attachments/:attachmentId': { summary: "An announcement's PDF", download: 'application/pdf' },
});
