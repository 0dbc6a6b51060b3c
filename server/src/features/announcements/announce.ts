import type { NewAnnouncement } from '@classroom/contract/announcements';
import type { NewAsk } from '@classroom/contract/answers';
import { addDays } from '@classroom/contract/days';
import { fieldError } from '@classroom/contract/errors';
import { Temporal } from 'temporal-polyfill';
import { audit } from '../../platform/audit';
import type { Actor } from '../../platform/auth/tokens';
import type { Change } from '../../platform/change';
import { after, dayIn, HOUR } from '../../platform/clock';
import { invalidField } from '../../platform/http/validation';
import { storePost } from '../stories/posts';
import { attach } from './attachments';
import { type Addressed, accessAudience } from './audience';
import { announced, answerDue, answerWanted, urgentAlert } from './notices';

/** When families are home: the evening before the due day, and before school on it. */
const REMINDERS = [
  { daysBefore: 1, time: '17:00' },
  { daysBefore: 0, time: '07:00' },
];
/** No reminder comes on the heels of the announcement itself. */
const FIRST_REMINDER_AFTER = 4 * HOUR;

async function openAsk(
  change: Change,
  actor: Actor,
  postId: string,
  { kind, dueDay, questions }: NewAsk,
  { from, timeZone }: Addressed,
): Promise<void> {
  const { tx, now } = change;
  if (dueDay < dayIn(now, timeZone)) throw fieldError('ask.dueDay', 'due_too_early');
  if (kind === 'acknowledgement' && questions.length > 0) throw invalidField('ask.questions');
  await tx.insertInto('asks').values({ postId, kind, dueDay }).execute();
  for (const [position, text] of questions.entries())
    await tx.insertInto('askQuestions').values({ postId, position, text }).execute();

  for (const { daysBefore, time } of REMINDERS) {
    const wall = Temporal.PlainDateTime.from(`${addDays(dueDay, -daysBefore)}T${time}`);
    const at = new Date(wall.toZonedDateTime(timeZone).epochMilliseconds).toISOString();
    if (at < after(now, FIRST_REMINDER_AFTER)) continue;
    await change.notify(
      answerDue,
      {
        audience: { kind: 'post_owing', id: postId },
        link: { type: 'story', id: postId },
        params: { postId, from },
        actorId: actor.userId,
      },
      { at },
    );
  }
}

export async function createAnnouncement(
  change: Change,
  actor: Actor,
  announcement: NewAnnouncement & { id: string },
): Promise<void> {
  const { tx } = change;
  const { id, ask, urgent, attachmentIds = [], schoolId, wholeDistrict } = announcement;
  const addressed = await accessAudience(tx, actor, announcement);
  if (!(await storePost(change, actor, { ...announcement, districtWide: wholeDistrict }, addressed))) return;

  const anyChild = tx.selectFrom('access.postChildren').select('studentId').where('postId', '=', id).limit(1);
  if (!(await anyChild.executeTakeFirst())) throw fieldError('classIds', 'empty_audience');
  await attach(tx, actor, id, attachmentIds);
  if (ask) await openAsk(change, actor, id, ask, addressed);
  if (urgent)
    await audit(change, { actorId: actor.userId, action: 'urgent_alert_sent', details: { storyId: id, schoolId } });
  await change.notify(urgent ? urgentAlert : ask ? answerWanted : announced, {
    // A school's staff hear of what goes to all of its families.
    audience: { kind: addressed.schoolIds.length > 0 && (urgent || !ask) ? 'post' : 'post_parents', id },
    link: { type: 'story', id },
    params: { postId: id, from: addressed.from },
    actorId: actor.userId,
  });
}
