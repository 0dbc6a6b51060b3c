import type { NewAnnouncement } from '@classroom/contract/announcements';
import type { NewAsk } from '@classroom/contract/answers';
import { ApiError } from '@classroom/contract/errors';
import { isStaff } from '@classroom/contract/roles';
import type { Attachment } from '@classroom/contract/stories';
import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { useDraft } from '@/sync/useDraft';
import { refresh, useQuery } from '@/sync/useQuery';
import { confirm } from '@/ui/confirm';
import { Select } from '@/ui/Select';
import { Section } from '@/ui/Sheet';
import { goBack } from '@/ui/TopBar';
import { toast } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';
import { ClassChoice, useLikelyClassIds } from '../joining/ClassChoice';
import { SendLater } from '../scheduling/SendLater';
import { schedule } from '../scheduling/schedule';
import { StoryForm } from '../stories/StoryForm';
import { sendWithPhotos } from '../stories/sendWithPhotos';
import { isBlank, type StoryDraft } from '../stories/storyDraft';
import { AskFields } from './AskFields';
import { PdfPicker } from './PdfPicker';

const DISTRICT = 'district';

interface AnnouncementDraft extends StoryDraft {
  title: string;
  /** A school's id, or `DISTRICT`. */
  place?: string;
  attachments: Attachment[];
  ask?: NewAsk;
  pinned?: boolean;
  urgent?: boolean;
}

const blank: AnnouncementDraft = { title: '', text: '', photos: [], commentsOpen: false, attachments: [] };

function contentOf({
  title,
  text,
  photos,
  commentsOpen,
  attachments,
  ask,
  pinned,
  urgent,
}: AnnouncementDraft): NewAnnouncement {
  const questions = ask?.kind === 'permission' ? ask.questions.filter((question) => question.trim()) : [];
  return {
    title,
    text,
    photos,
    commentsOpen,
    pinned,
    urgent,
    attachmentIds: attachments.map(({ id }) => id),
    ask: ask && { ...ask, questions },
  };
}

/** It waits for the server and not in the outbox: nobody must believe that an alert has gone when it has not. */
export function NewAnnouncementScreen() {
  const { t } = useLingui();
  const { role, classes } = useMe();
  const teaches = role === 'teacher';
  // An alert has its own draft, so that it neither waits for a half-written announcement nor takes its words.
  const alerting = Boolean(useLocalSearchParams().urgent) && (role === 'principal' || role === 'district_admin');
  const saved = useDraft(
    `${alerting ? 'alert' : 'announcement'} ${role}`,
    alerting ? { ...blank, urgent: true } : blank,
  );
  const [draft, setDraft, clearDraft] = saved;
  const change = (part: Partial<AnnouncementDraft>) => setDraft((now) => ({ ...now, ...part }));
  const [id] = useState(newId);
  const likely = useLikelyClassIds();
  const { items: schools = [], can } =
    useQuery('GET /api/announcements/schools', isStaff(role) && !teaches ? {} : null).data ?? {};
  if (!isStaff(role)) return <Redirect href="/" />;

  const classIds = classes
    .map((each) => each.id)
    .filter((each) => (classes.length === 1 ? likely : (draft.classIds ?? likely)).includes(each));
  const places = [
    ...(can?.wholeDistrict && schools.length > 1 ? [{ value: DISTRICT, label: t`Whole district` }] : []),
    ...schools.map((school) => ({ value: school.id, label: school.name })),
  ];
  const place = places.length === 1 ? places[0] : places.find(({ value }) => value === draft.place);
  const sendAt = draft.urgent ? undefined : draft.sendAt;

  async function send() {
    if (teaches ? classIds.length === 0 : !place) throw new ApiError('empty_audience');
    const name = place?.label ?? '';
    const warning = {
      title: t`Send an urgent alert?`,
      message: t`${name}: every family is alerted now, even at night.`,
      action: t`Send alert`,
      danger: true,
    };
    if (draft.urgent && !(await confirm(warning))) return;

    const wholeDistrict = place?.value === DISTRICT;
    const schoolId = wholeDistrict ? schools[0]?.id : place?.value;
    const announcement = {
      ...contentOf(draft),
      ...(teaches ? { classIds } : wholeDistrict ? { wholeDistrict } : { schoolId }),
    };
    await sendWithPhotos(draft.photos, teaches ? { classId: classIds[0] } : { schoolId }, async () => {
      if (sendAt) return schedule(id, sendAt, { announcement });
      await api('POST /api/announcements', { body: { ...announcement, id } });
      toast(t`Announcement sent`);
      await refresh('GET /api/stories');
    });
    clearDraft();
    goBack(teaches ? '/' : '/announcements');
  }

  return (
    <StoryForm
      title={draft.urgent ? t`Urgent alert` : t`New announcement`}
      autoFocus={alerting}
      action={sendAt ? t`Schedule` : t`Send`}
      draft={saved}
      classIds={classIds}
      changed={!isBlank(draft) || draft.attachments.length > 0}
      noComments={!teaches}
      attachments={
        <PdfPicker
          value={draft.attachments}
          onChange={(next) => setDraft((now) => ({ ...now, attachments: next(now.attachments) }))}
        />
      }
      audience={
        teaches ? (
          <ClassChoice label={t`Send to`} value={classIds} onChange={(ids) => change({ classIds: ids })} />
        ) : (
          places.length > 0 && (
            <Select
              label={t`Send to`}
              options={places}
              value={place?.value}
              onChange={(value) => change({ place: value })}
            />
          )
        )
      }
      onSubmit={send}
    >
      <AskFields value={draft.ask} onChange={(ask) => change({ ask })} />
      <Section>
        <SwitchRow
          icon="pin-outline"
          title={t`Pin to the top`}
          value={Boolean(draft.pinned)}
          onChange={(pinned) => change({ pinned })}
        />
        {can?.urgent && (
          <SwitchRow
            icon="alert-outline"
            title={t`Urgent`}
            detail={t`Goes at once by every channel, past quiet hours, and translated for everyone.`}
            value={Boolean(draft.urgent)}
            onChange={(urgent) => change({ urgent })}
          />
        )}
      </Section>
      {!draft.urgent && <SendLater value={sendAt} onChange={(time) => change({ sendAt: time })} />}
    </StoryForm>
  );
}
