import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { formatNumber } from '@/i18n/format';
import { discardUnsent, retryUnsent, takeBackUnsent, type Unsent } from '@/sync/outbox';
import { Tag } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Inline } from '@/ui/layout';
import { Meter } from '@/ui/Meter';
import { Sheet } from '@/ui/Sheet';
import { Text, UserText } from '@/ui/Text';
import { radius } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { unsentStatus } from '@/ui/unsentStatus';
import { KeptPhotoView } from '../photos/PhotoView';
import { isBlank, useNewStoryDraft } from './storyDraft';

export function UnsentStory({ story }: { story: Unsent<'story'> }) {
  const { t } = useLingui();
  const [draft, setDraft] = useNewStoryDraft();
  const { id, status, photos, content, progress } = story;
  const { label, reason } = unsentStatus(story);
  const [sent, count] = [formatNumber(Math.min(story.photosSent + 1, photos.length)), formatNumber(photos.length)];
  const uploading = status === 'sending' && photos.length > 0;
  const detail = uploading
    ? t`Photo ${sent} of ${count}`
    : (reason ?? (status === 'queued' ? t`It posts by itself when you're online.` : ''));

  async function edit() {
    const replace = { title: t`Replace your other draft?`, action: t`Replace`, danger: true };
    const taken = (isBlank(draft) || (await confirm(replace))) && (await takeBackUnsent(story));
    if (!taken) return;
    setDraft({ commentsOpen: false, ...taken.content, photos: taken.photos });
    router.push('/stories/new');
  }

  async function discard() {
    if (await confirm({ title: t`Discard this story?`, action: t`Discard`, danger: true })) await discardUnsent(id);
  }

  return (
    <Sheet role="article" padded style={styles.sheet}>
      <Inline role="status" wrap>
        <Tag label={label} tone={status === 'failed' ? 'error' : 'waiting'} />
        <Text variant="detail">{detail}</Text>
      </Inline>
      {uploading && <Meter label={t`Uploading photos`} value={progress} />}
      {photos.length > 0 && (
        <Inline>
          {photos.slice(0, 4).map((photo) => (
            <KeptPhotoView key={photo.id} {...photo} style={styles.thumb} />
          ))}
        </Inline>
      )}
      {content.text !== '' && <UserText numberOfLines={3}>{content.text}</UserText>}
      {status !== 'sending' && (
        <Inline wrap>
          {status === 'failed' && (
            <Button label={t`Retry`} icon="refresh" compact onPress={() => retryUnsent(id).catch(toastError)} />
          )}
          <Button label={t`Edit`} variant="text" compact onPress={() => edit().catch(toastError)} />
          <Button label={t`Discard`} variant="text" compact onPress={() => discard().catch(toastError)} />
        </Inline>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ sheet: { gap: 12 }, thumb: { width: 64, height: 64, borderRadius: radius } });
