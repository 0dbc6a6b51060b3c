import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { enqueue } from '@/sync/outbox';
import { useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Select } from '@/ui/Select';
import { Sheet } from '@/ui/Sheet';
import { goBack } from '@/ui/TopBar';
import { ClassChoice, useLikelyClassIds } from '../joining/ClassChoice';
import { SendLater } from '../scheduling/SendLater';
import { schedule } from '../scheduling/schedule';
import { StoryForm } from './StoryForm';
import { sendWithPhotos } from './sendWithPhotos';
import { isBlank, useNewStoryDraft } from './storyDraft';

export function NewStoryScreen() {
  const { t } = useLingui();
  const { classes, can } = useMe();
  const { camera } = useLocalSearchParams();
  const likely = useLikelyClassIds();
  const saved = useNewStoryDraft();
  const [draft, setDraft, clearDraft] = saved;
  const [tried, setTried] = useState(false);
  const [sendId] = useState(newId);
  const wanted = classes.length === 1 ? likely : (draft.classIds ?? likely);
  const classIds = classes.map(({ id }) => id).filter((id) => wanted.includes(id));
  const allAlbums = useQuery('GET /api/albums', { query: {} }).data?.items ?? [];
  const albums = draft.photos.length > 0 ? allAlbums.filter(({ classId }) => classIds.includes(classId)) : [];
  const albumId = albums.find(({ id }) => id === draft.albumId)?.id;
  if (!can.post) return <Redirect href="/" />;

  async function post() {
    setTried(true);
    if (classIds.length === 0) return;
    const { photos, sendAt } = draft;
    const story = { classIds, albumId, text: draft.text.trim(), commentsOpen: draft.commentsOpen };
    if (sendAt)
      await sendWithPhotos(photos, { classId: classIds[0] }, () =>
        schedule(sendId, sendAt, { story: { ...story, photos } }),
      );
    else await enqueue('story', story, photos);
    clearDraft();
    goBack('/');
  }

  return (
    <StoryForm
      title={t`New story`}
      classIds={classIds}
      action={draft.sendAt ? t`Schedule` : t`Post`}
      draft={saved}
      changed={!isBlank(draft)}
      cameraFirst={Boolean(camera)}
      audience={
        <ClassChoice
          label={t`Post to`}
          value={classIds}
          onChange={(ids) => setDraft({ ...draft, classIds: ids })}
          error={tried && classIds.length === 0 ? t`Choose at least one class.` : undefined}
        />
      }
      onSubmit={post}
    >
      {albums.length > 0 && (
        <Sheet padded>
          <Select
            label={t`Also add to an album`}
            options={[
              { value: '', label: t`No album` },
              ...albums.map(({ id, title, className }) => ({ value: id, label: title, detail: className })),
            ]}
            value={albumId ?? ''}
            onChange={(id) => setDraft({ ...draft, albumId: id })}
          />
        </Sheet>
      )}
      <SendLater value={draft.sendAt} onChange={(sendAt) => setDraft({ ...draft, sendAt })} />
    </StoryForm>
  );
}
