import { isWithinHours } from '@classroom/contract/hours';
import { limits } from '@classroom/contract/limits';
import type { Thread } from '@classroom/contract/messages';
import { isStaff } from '@classroom/contract/roles';
import { useLingui } from '@lingui/react/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { dropKeptPhoto, enqueue } from '@/sync/outbox';
import { useMe } from '@/sync/session';
import { handOverDrafts, useDraft } from '@/sync/useDraft';
import { IconButton } from '@/ui/Button';
import { Composer } from '@/ui/Composer';
import { hasMouse } from '@/ui/hasMouse';
import { Icon } from '@/ui/icons/Icon';
import { Inline } from '@/ui/layout';
import { Menu } from '@/ui/Menu';
import { Text } from '@/ui/Text';
import { radius } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { KeptPhotoView } from '../photos/PhotoView';
import { usePhotoPicker } from '../photos/usePhotoPicker';
import { MessageLater } from '../scheduling/MessageLater';
import { PhraseButton } from '../translation/PhraseButton';
import { describeHours } from './words';

function HoursNote({ hours, name }: { hours: NonNullable<Thread['workingHours']>; name: string }) {
  const { t } = useLingui();
  const when = describeHours(hours);
  const working = isWithinHours(hours, Date.now());
  return (
    <Inline style={{ paddingStart: 4 }}>
      <Icon name={working ? 'clock-outline' : 'weather-night'} size={16} />
      <Text variant="caption" style={{ flex: 1 }}>
        {working ? t`Working hours: ${when}` : t`${name} may not answer until working hours: ${when}`}
      </Text>
    </Inline>
  );
}

/** The draft lives here and not in the screen, so that a keystroke draws no row of the list. */
export const MessageBox = memo(function MessageBox({ thread }: { thread: Thread }) {
  const { t } = useLingui();
  const [textKey, photoKey] = [`message ${thread.id}`, `message photo ${thread.id}`];
  const [text, setText] = useDraft(textKey);
  const [photoId, setPhotoId, clearPhoto] = useDraft(photoKey);
  const schedules = isStaff(useMe().role);
  const picker = usePhotoPicker({ limit: 1, count: photoId ? 1 : 0, onPhoto: setPhotoId });

  function onSend(body: string) {
    const saved = enqueue('message', { threadId: thread.id, body }, photoId ? [{ id: photoId }] : []);
    return handOverDrafts([textKey, photoKey], saved);
  }

  return (
    <Composer
      label={t`Message`}
      value={text}
      onChange={setText}
      limit={limits.text}
      onSend={onSend}
      autoFocus={Boolean(thread.desk) && hasMouse()}
      attached={photoId !== ''}
      error={picker.error}
      start={
        <View style={{ flexDirection: 'row' }}>
          <Menu
            label={t`Add a photo`}
            icon="camera-outline"
            items={[
              { label: t`Camera`, icon: 'camera-outline', onPress: picker.openCamera },
              { label: t`Gallery`, icon: 'image-outline', onPress: picker.openGallery },
            ]}
          />
          <PhraseButton text={text} onChange={setText} />
        </View>
      }
      above={
        <>
          {thread.workingHours && <HoursNote hours={thread.workingHours} name={thread.other.name} />}
          {schedules && (
            <MessageLater threadId={thread.id} body={photoId ? '' : text.trim()} onScheduled={() => setText('')} />
          )}
          {photoId !== '' && (
            <Inline>
              <KeptPhotoView id={photoId} style={{ width: 72, height: 72, borderRadius: radius }} />
              <IconButton
                icon="close"
                label={t`Remove photo`}
                onPress={() => dropKeptPhoto(photoId).then(clearPhoto, toastError)}
              />
            </Inline>
          )}
          {picker.overlays}
        </>
      }
    />
  );
});
