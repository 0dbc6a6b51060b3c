import type { Story } from '@classroom/contract/stories';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { api } from '@/sync/api';
import { dropKeptPhoto } from '@/sync/keptPhotos';
import { uploadKeptPhoto } from '@/sync/uploadKeptPhoto';
import { useDraft } from '@/sync/useDraft';
import { refresh, useQuery } from '@/sync/useQuery';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';
import { goBack } from '@/ui/TopBar';
import { toast } from '@/ui/toast';
import { StoryForm } from './StoryForm';
import type { StoryDraft } from './storyDraft';

export function EditStoryScreen() {
  const { t } = useLingui();
  const { id: storyId } = useLocalSearchParams<{ id: string }>();
  const story = useQuery('GET /api/stories/:storyId', { params: { storyId } });
  if (story.data) return <Editor story={story.data} />;
  return (
    <Screen title={t`Edit story`} back="/">
      <Loaded query={story}>{() => null}</Loaded>
    </Screen>
  );
}

async function placeOf({ classes: [first] }: Story): Promise<{ classId?: string; schoolId?: string }> {
  return first ? { classId: first.id } : { schoolId: (await api('GET /api/announcements/schools')).items[0]?.id };
}

function Editor({ story }: { story: Story }) {
  const { t } = useLingui();
  const [edits, setEdits, clearEdits] = useDraft<StoryDraft | null>(`story ${story.id}`, null);
  const [uploaded, setUploaded] = useState(0);
  const posted: StoryDraft = {
    title: story.announcement?.title,
    text: story.text,
    commentsOpen: story.commentsOpen,
    photos: story.photos.map(({ id, description }) => ({ id, description })),
  };
  const draft = edits ?? posted;
  const added = draft.photos.filter(({ id }) => !story.photos.some((photo) => photo.id === id));

  async function save() {
    try {
      for (const [index, { id: photoId }] of added.entries()) {
        setUploaded(index + 1);
        await uploadKeptPhoto(photoId, await placeOf(story));
      }
      await api('PUT /api/stories/:storyId', { params: { storyId: story.id }, body: draft });
    } finally {
      setUploaded(0);
    }
    await refresh('GET /api/stories', 'GET /api/stories/:storyId');
    clearEdits();
    for (const { id } of added) await dropKeptPhoto(id);
    toast(story.announcement ? t`Saved` : t`Story saved`);
    goBack('/');
  }

  const count = added.length;
  return (
    <StoryForm
      title={story.announcement ? t`Edit announcement` : t`Edit story`}
      noComments={!story.can.react}
      action={uploaded > 0 ? t`Uploading ${uploaded} of ${count}` : t`Save`}
      draft={[
        draft,
        (next) => setEdits((now) => (typeof next === 'function' ? next(now ?? posted) : next)),
        clearEdits,
      ]}
      classIds={story.classes.map(({ id }) => id)}
      stored={story.photos}
      changed={edits !== null}
      onSubmit={save}
    />
  );
}
