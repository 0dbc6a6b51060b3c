import { limits } from '@classroom/contract/limits';
import type { Photo } from '@classroom/contract/photos';
import { t } from '@lingui/core/macro';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Draft } from '@/sync/useDraft';
import { Button } from '@/ui/Button';
import { DiscardButton } from '@/ui/DiscardButton';
import { errorMessage, fieldMessage } from '@/ui/errorMessage';
import { Column, Inline } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Screen } from '@/ui/Screen';
import { Section, Sheet } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { goBack } from '@/ui/TopBar';
import { SwitchRow } from '@/ui/toggles';
import { NoPhotosNote } from '../photoConsent/NoPhotosNote';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { PhraseButton } from '../translation/PhraseButton';
import { DraftPhotos } from './DraftPhotos';
import { isBlank, type StoryDraft } from './storyDraft';

type Props<D> = {
  title: string;
  action: string;
  draft: Draft<D>;
  stored?: Photo[];
  classIds?: string[];
  /** Whether the draft holds anything that is not posted. */
  changed: boolean;
  /** A post to a whole school takes none. */
  noComments?: boolean;
  /** Starts in the title. */
  autoFocus?: boolean;
  /** The choice of who gets it, above the text. */
  audience?: ReactNode;
  /** Opens the camera at once. */
  cameraFirst?: boolean;
  /** Under the text and photos. */
  attachments?: ReactNode;
  /** Whatever else is to be set. */
  children?: ReactNode;
  onSubmit: () => Promise<void>;
};

/** Checked here without the server, since a story may be written offline. */
function problemWith(draft: StoryDraft): string | undefined {
  if (draft.title === undefined && isBlank(draft)) return t`Write something, or add a photo.`;
  if (draft.text.length > limits.text) return fieldMessage({ problem: 'too_long', limit: limits.text });
  const limit = limits.photoDescription;
  return draft.photos.some(({ description = '' }) => description.length > limit)
    ? t`A photo's description is over ${limit} characters.`
    : undefined;
}

function problemWithTitle({ title }: StoryDraft): string | undefined {
  if (title?.trim() === '') return fieldMessage({ problem: 'required' });
  return (title?.length ?? 0) > limits.title ? fieldMessage({ problem: 'too_long', limit: limits.title }) : undefined;
}

export function StoryForm<D extends StoryDraft>({
  title,
  action,
  draft: [draft, setDraft, clearDraft],
  stored = [],
  classIds,
  changed,
  noComments,
  autoFocus,
  audience,
  cameraFirst,
  attachments,
  children,
  onSubmit,
}: Props<D>) {
  const [tried, setTried] = useState(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();
  const submitting = useRef(false);
  const change = (part: Partial<StoryDraft>) => setDraft((now) => ({ ...now, ...part }));
  const picker = usePhotoPicker({
    limit: limits.photosPerStory,
    count: draft.photos.length,
    onPhoto: (id) => setDraft((now) => ({ ...now, photos: [...now.photos, { id }] })),
  });
  const [problem, titleProblem] = [problemWith(draft), problemWithTitle(draft)];
  const openCamera = useEffectEvent(picker.openCamera);
  useEffect(() => {
    if (cameraFirst) openCamera();
  }, [cameraFirst]);

  async function submit() {
    setTried(Boolean(problem ?? titleProblem));
    if (problem || titleProblem || submitting.current) return;
    setFailure(undefined);
    submitting.current = true;
    setBusy(true);
    await onSubmit().catch((error) => setFailure(errorMessage(error)));
    submitting.current = false;
    setBusy(false);
  }

  function discard() {
    clearDraft();
    goBack('/');
  }

  return (
    <Screen
      title={title}
      back="/"
      actions={changed && <DiscardButton disabled={busy || picker.busy} onDiscard={discard} />}
      footer={
        <Column gap="s" padded>
          {failure && <Note tone="error" text={failure} />}
          <Button label={action} busy={busy || picker.busy} onPress={submit} />
        </Column>
      }
    >
      <Sheet padded>
        {audience}
        {draft.title !== undefined && (
          <TextField
            label={t`Title`}
            limit={limits.title}
            autoFocus={autoFocus}
            value={draft.title}
            onChange={(typed) => change({ title: typed })}
            error={tried ? titleProblem : undefined}
          />
        )}
        <TextField
          label={draft.title === undefined ? t`What's happening in class?` : t`Message`}
          multiline
          limit={limits.text}
          value={draft.text}
          onChange={(text) => change({ text })}
          error={tried ? problem : undefined}
        />
        <PhraseButton labelled text={draft.text} onChange={(text) => change({ text })} />
        {draft.photos.length > 0 && (
          <DraftPhotos photos={draft.photos} stored={stored} onChange={(photos) => change({ photos })} />
        )}
        <NoPhotosNote classIds={classIds} />
        <Inline wrap>
          <Button
            label={t`Camera`}
            icon="camera-outline"
            variant="tonal"
            onPress={picker.openCamera}
            style={{ flexGrow: 1 }}
          />
          <Button
            label={t`Gallery`}
            icon="image-outline"
            variant="tonal"
            onPress={picker.openGallery}
            style={{ flexGrow: 1 }}
          />
        </Inline>
        {picker.error && <Note tone="error" text={picker.error} />}
        {attachments}
      </Sheet>
      {children}
      {!noComments && (
        <Section>
          <SwitchRow
            icon="comment-outline"
            title={t`Show comments to the class`}
            detail={
              draft.commentsOpen
                ? t`Families see each other's comments, without names.`
                : t`Only teachers see a family's comments.`
            }
            value={draft.commentsOpen}
            onChange={(commentsOpen) => change({ commentsOpen })}
          />
        </Section>
      )}
      {picker.overlays}
    </Screen>
  );
}
