import type { Announcement, Story } from '@classroom/contract/stories';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme/metrics';
import { AskBox } from '../answers/AskBox';
import { AttachmentButton } from './Attachments';

// One file for the feed and the to-do list to load on demand, which keeps all of this out of the first download.
export { AnswerDialog } from '../answers/AnswerDialog';

export function AnnouncementParts({
  story,
  announcement: { attachments, ask },
}: {
  story: Story;
  announcement: Announcement;
}) {
  return (
    <Column
      gap="s"
      style={{
        paddingHorizontal: space.l,
        paddingTop: story.can.react ? space.m : 0,
        paddingBottom: story.can.react ? 0 : space.l,
      }}
    >
      {attachments.map((attachment) => (
        <AttachmentButton key={attachment.id} attachment={attachment} />
      ))}
      {ask && <AskBox {...{ story, ask }} />}
    </Column>
  );
}
