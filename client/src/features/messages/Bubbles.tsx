import type { Message } from '@classroom/contract/messages';
import { useLingui } from '@lingui/react/macro';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { formatTime } from '@/i18n/format';
import { api } from '@/sync/api';
import { liveEvents } from '@/sync/liveEvents';
import { discardUnsent, retryUnsent, type Unsent } from '@/sync/outbox';
import { useMe } from '@/sync/session';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Icon, type IconName } from '@/ui/icons/Icon';
import { LinkedText } from '@/ui/LinkedText';
import { Inline } from '@/ui/layout';
import { Menu } from '@/ui/Menu';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { space } from '@/ui/theme/metrics';
import { makeStyles } from '@/ui/theme/theme';
import { toastError } from '@/ui/toast';
import { unsentStatus } from '@/ui/unsentStatus';
import { useStateAbout } from '@/ui/useStateAbout';
import { ReportOnDemand } from '../moderation/onDemand';
import { KeptPhotoView, PhotoView } from '../photos/PhotoView';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Translatable } from '../translation/Translatable';

type BubbleProps = {
  ours: boolean;
  author?: string;
  photo?: ReactNode;
  /** Its words, and whatever belongs with them. */
  children?: ReactNode;
  caption: string;
  icon?: IconName;
  beside?: ReactNode;
  below?: ReactNode;
};

function Bubble({ ours, author, photo, children, caption, icon, beside, below }: BubbleProps) {
  const styles = useStyles();
  const quiet = ours ? 'onPrimary' : 'onSurfaceVariant';
  return (
    <>
      <View testID="bubble" style={[styles.place, ours ? styles.placeOurs : styles.placeTheirs]}>
        <View style={[styles.bubble, ours ? styles.ours : styles.theirs]}>
          {author && (
            <Text variant="label" color={ours ? 'onPrimary' : 'primary'}>
              {author}
            </Text>
          )}
          {photo}
          {children}
          {icon ? (
            <View style={[styles.caption, styles.withIcon]}>
              <Text variant="caption" color={quiet}>
                {caption}
              </Text>
              <Icon name={icon} size={15} color={quiet} />
            </View>
          ) : (
            <Text variant="caption" color={quiet} style={styles.caption}>
              {caption}
            </Text>
          )}
        </View>
        {beside}
      </View>
      {below}
    </>
  );
}

type MessageProps = { message: Message /** Given for one's own side. */; read?: boolean; named?: boolean };

/** The list reuses a bubble for another message as it scrolls, so nothing that one has open may pass to the next. */
export const MessageBubble = memo(function MessageBubble({ message, read, named }: MessageProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const me = useMe();
  const { id, threadId, photo, unsent } = message;
  const [viewing, setViewing] = useStateAbout(id, false);
  const [reporting, setReporting] = useStateAbout(id, false);
  const ours = message.fromFamily === (me.role === 'parent');
  const mine = message.senderId === me.id;
  const status = ours && read !== undefined ? (read ? t`Read` : t`Sent`) : undefined;

  async function unsend() {
    const question = {
      title: t`Unsend this message?`,
      message: t`It disappears for both of you. It stays in the school's records.`,
      action: t`Unsend`,
      danger: true,
    };
    if (!(await confirm(question))) return;
    await api('DELETE /api/messages/:messageId', { params: { messageId: id } });
    liveEvents.emit({ channel: 'threads', threadId, unsent: true });
  }

  if (unsent) return <Bubble ours={ours} caption={t`Message unsent`} icon="undo" />;
  return (
    <Bubble
      ours={ours}
      author={named && !message.fromFamily && !mine ? message.senderName : undefined}
      caption={[formatTime(message.sentAt), status].filter(Boolean).join(' · ')}
      icon={status ? (read ? 'check-all' : 'check') : undefined}
      beside={
        (mine || !ours) && (
          <>
            <Menu
              quiet
              about={id}
              label={t`Message options`}
              items={[
                mine
                  ? { label: t`Unsend`, icon: 'undo', danger: true, onPress: () => unsend().catch(toastError) }
                  : { label: t`Report to the school`, icon: 'flag-outline', onPress: () => setReporting(true) },
              ]}
            />
            {reporting && <ReportOnDemand kind="message" targetId={id} onClose={() => setReporting(false)} />}
          </>
        )
      }
      photo={
        photo && (
          <Touchable key={id} aria-label={t`Open photo`} onPress={() => setViewing(true)} style={styles.photo}>
            <PhotoView
              photo={photo}
              size="medium"
              style={{ aspectRatio: Math.min(2, Math.max(0.75, photo.width / photo.height)) }}
            />
          </Touchable>
        )
      }
      below={viewing && photo && <PhotoViewer photos={[photo]} start={0} onClose={() => setViewing(false)} />}
    >
      <Translatable kind="message" source={{ id, lang: message.lang, text: message.body }} own={ours}>
        {({ text, toggle }) => (
          <>
            {text !== '' && <LinkedText color={ours ? 'onPrimary' : 'onSurface'}>{text}</LinkedText>}
            {toggle}
          </>
        )}
      </Translatable>
    </Bubble>
  );
});

export function OutboxBubble({ item }: { item: Unsent<'message'> }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { id, status, photos, content } = item;
  const { label, reason } = unsentStatus(item);
  return (
    <Bubble
      ours
      photo={photos[0] && <KeptPhotoView id={photos[0].id} style={[styles.photo, { aspectRatio: 4 / 3 }]} />}
      caption={label}
      icon={status === 'failed' ? 'alert-circle-outline' : 'clock-outline'}
      beside={
        status === 'queued' && (
          <Menu
            quiet
            label={t`Message options`}
            items={[
              {
                label: t`Discard`,
                icon: 'delete-outline',
                danger: true,
                onPress: () => discardUnsent(id).catch(toastError),
              },
            ]}
          />
        )
      }
      below={
        reason && (
          <Inline wrap gap="xs" style={styles.trouble}>
            <Text variant="caption" role="alert" color={status === 'failed' ? 'error' : undefined}>
              {reason}
            </Text>
            {status === 'failed' && (
              <Button label={t`Retry`} variant="text" compact onPress={() => retryUnsent(id).catch(toastError)} />
            )}
            {status === 'failed' && (
              <Button label={t`Discard`} variant="text" compact onPress={() => discardUnsent(id).catch(toastError)} />
            )}
          </Inline>
        )
      }
    >
      {content.body !== '' && <LinkedText color="onPrimary">{content.body}</LinkedText>}
    </Bubble>
  );
}

const useStyles = makeStyles((colors) => ({
  place: { alignItems: 'center', paddingVertical: 3 },
  placeOurs: { flexDirection: 'row-reverse', paddingStart: '14%', paddingEnd: space.m },
  placeTheirs: { flexDirection: 'row', paddingStart: space.m, paddingEnd: '14%' },
  bubble: {
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: space.m,
    paddingTop: space.s,
    paddingBottom: 6,
    borderRadius: 16,
  },
  ours: { backgroundColor: colors.primary, borderEndEndRadius: 4 },
  theirs: {
    backgroundColor: colors.surface,
    borderEndStartRadius: 4,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  caption: { alignSelf: 'flex-end' },
  withIcon: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  trouble: { justifyContent: 'flex-end', paddingHorizontal: space.m },
  photo: { width: 220, maxWidth: '100%', borderRadius: 8, marginVertical: space.xs },
}));
