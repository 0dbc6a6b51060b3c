import type { Story } from '@classroom/contract/stories';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAgo, formatNumber } from '@/i18n/format';
import { personName } from '@/i18n/personName';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { optimistic, refresh, useQuery } from '@/sync/useQuery';
import { AdultAvatar, ChildAvatar } from '@/ui/Avatar';
import { afterPaint } from '@/ui/afterPaint';
import { Tag } from '@/ui/Badge';
import { confirm } from '@/ui/confirm';
import { Icon } from '@/ui/icons/Icon';
import { LinkedText } from '@/ui/LinkedText';
import { Inline } from '@/ui/layout';
import { Menu } from '@/ui/Menu';
import { onDemand } from '@/ui/onDemand';
import { Rule, Sheet } from '@/ui/Sheet';
import { Text, UserText } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { radius, space, touchTarget } from '@/ui/theme/metrics';
import { toast, toastError } from '@/ui/toast';
import { nameClasses } from '../joining/nameClasses';
import { Mosaic } from '../photos/Mosaic';
import { describeSeen } from '../reach/words';
import { type Shown, Translatable } from '../translation/Translatable';

const AnnouncementParts = onDemand(async () => (await import('../announcements/parts')).AnnouncementParts);

/** A longer story is cut short in the feed. */
const FEED_LENGTH = 500;

function saveLike(id: string, liked: boolean): Promise<unknown> {
  const flip = (story: Story): Story =>
    story.id === id && story.liked !== liked
      ? { ...story, liked, likeCount: story.likeCount + (liked ? 1 : -1) }
      : story;
  return optimistic(
    { 'GET /api/stories/:storyId': flip, 'GET /api/stories': (page) => ({ ...page, items: page.items.map(flip) }) },
    () => api('PUT /api/stories/:storyId/like', { params: { storyId: id }, body: { liked } }),
  ).catch(toastError);
}

function Reactions({ story, inFeed }: { story: Story; inFeed?: boolean }) {
  const { t } = useLingui();
  // The heart answers by itself first, since a change to the cache draws the whole feed again.
  const [wanted, setWanted] = useState<{ liked: boolean }>();
  const { liked } = wanted ?? story;
  const likeCount = story.likeCount + Number(liked) - Number(story.liked);
  const { commentCount } = story;
  const likes = plural(likeCount, { one: '# like', other: '# likes' });
  const comments = commentCount === 0 ? t`Comment` : plural(commentCount, { one: '# comment', other: '# comments' });

  function toggleLike() {
    const next = { liked: !liked };
    setWanted(next);
    afterPaint(async () => {
      await saveLike(story.id, next.liked);
      setWanted((latest) => (latest === next ? undefined : latest));
    });
  }

  return (
    <Inline gap="xs" style={styles.reactions}>
      <Touchable
        role="checkbox"
        aria-checked={liked}
        disabled={story.archived}
        aria-label={t`Like, ${likes}`}
        onPress={toggleLike}
        style={styles.reaction}
      >
        <Icon name={liked ? 'heart' : 'heart-outline'} color={liked ? 'error' : undefined} />
        <Text variant="label" color="onSurfaceVariant">
          {likeCount > 0 ? formatNumber(likeCount) : t`Like`}
        </Text>
      </Touchable>
      {inFeed && (
        <Touchable href={`/stories/${story.id}`} style={styles.reaction}>
          <Icon name="comment-outline" size={22} />
          <Text variant="label" color="onSurfaceVariant">
            {comments}
          </Text>
        </Touchable>
      )}
    </Inline>
  );
}

function StoryMenu({ story: { id, announcement }, inFeed }: { story: Story; inFeed?: boolean }) {
  const { t } = useLingui();

  async function remove() {
    if (
      !(await confirm({
        title: announcement ? t`Delete this announcement?` : t`Delete this story?`,
        message: announcement?.ask
          ? t`Its list of answers goes too. Print or export it first if you need it.`
          : t`Its comments go too, and any photo that no album holds.`,
        action: t`Delete`,
        danger: true,
      }))
    )
      return;
    await api('DELETE /api/stories/:storyId', { params: { storyId: id } });
    if (!inFeed) router.dismissTo('/');
    toast(t`Story deleted`);
    await refresh('GET /api/stories');
  }

  async function pin(pinned: boolean) {
    await api('PUT /api/stories/:storyId/pinned', { params: { storyId: id }, body: { pinned } });
    await refresh('GET /api/stories', 'GET /api/stories/:storyId');
  }

  return (
    <Menu
      label={t`Story options`}
      items={[
        announcement && {
          label: announcement.pinned ? t`Unpin` : t`Pin to the top`,
          icon: announcement.pinned ? 'pin-off-outline' : 'pin-outline',
          onPress: () => pin(!announcement.pinned).catch(toastError),
        },
        { label: t`Edit`, icon: 'pencil-outline', onPress: () => router.push(`/stories/${id}/edit`) },
        { label: t`Delete`, icon: 'delete-outline', danger: true, onPress: () => remove().catch(toastError) },
      ]}
    />
  );
}

function StoryText({
  story,
  shown: { title, text, toggle },
  inFeed,
}: {
  story: Story;
  shown: Shown;
  inFeed?: boolean;
}) {
  const { t } = useLingui();
  const isCut = inFeed && (text.length > FEED_LENGTH || text.split('\n').length > 10);
  if (title + text === '') return null;
  return (
    <View style={[story.photos.length > 0 && styles.underPhotos, !story.can.react && !toggle && styles.last]}>
      {title !== '' && (
        <UserText variant="heading" level={2} style={[styles.text, styles.title]}>
          {title}
        </UserText>
      )}
      {text !== '' && (
        <LinkedText numberOfLines={isCut ? 8 : undefined} style={styles.text}>
          {text}
        </LinkedText>
      )}
      {isCut && (
        <Touchable href={`/stories/${story.id}`} style={[styles.reaction, styles.more]}>
          <Text variant="label" color="primary">{t`Read more`}</Text>
        </Touchable>
      )}
      {toggle && <View style={styles.text}>{toggle}</View>}
    </View>
  );
}

function SeenBy({ story: { id: storyId } }: { story: Story }) {
  const { t } = useLingui();
  const { data } = useQuery('GET /api/stories/:storyId/seen', { params: { storyId } }, { staleOn: ['reach'] });
  if (data?.families === 0) return null;
  return (
    <>
      <Rule />
      <Touchable href={`/stories/${storyId}/reach`} style={[styles.reaction, styles.seen]}>
        <Icon name="eye-outline" size={22} />
        <Text variant="detail" style={styles.names}>
          {data ? describeSeen(data) : t`Who has seen this`}
        </Text>
        <Icon name="chevron-right" />
      </Touchable>
    </>
  );
}

/** Several children huddle, and are named in place of their classes, or they would leave the author's name no room. */
function Whose({ story: { children } }: { story: Story }) {
  if (children.length === 0) return null;
  return (
    <View style={styles.child}>
      <View style={styles.huddle}>
        {children.map(({ id }) => (
          <ChildAvatar key={id} id={id} size={26} />
        ))}
      </View>
      {children.length === 1 && (
        <Text variant="caption" numberOfLines={1}>
          {children[0]?.firstName}
        </Text>
      )}
    </View>
  );
}

export const StoryCard = memo(function StoryCard({ story, inFeed }: { story: Story; inFeed?: boolean }) {
  const { t } = useLingui();
  const me = useMe();
  const { author, classes, children, can, announcement } = story;
  const facts = [
    announcement?.to ?? (children.length < 2 && nameClasses(classes)),
    children.length > 1 && children.map(({ firstName }) => firstName).join(', '),
    formatAgo(story.postedAt),
    story.edited && t`Edited`,
  ];
  return (
    <Sheet role="article">
      <Inline gap="m" style={styles.header}>
        <AdultAvatar name={author.name} />
        <View style={styles.names}>
          <Text variant="strong" numberOfLines={2}>
            {personName(author.name)}
          </Text>
          <Text variant="caption">{facts.filter(Boolean).join(' · ')}</Text>
        </View>
        {me.role !== 'student' && <Whose story={story} />}
        {can.edit && <StoryMenu {...{ story, inFeed }} />}
      </Inline>
      {announcement && (
        <Inline style={styles.kind}>
          <Tag
            label={announcement.urgent ? t`Urgent` : t`Announcement`}
            tone={announcement.urgent ? 'error' : 'good'}
          />
        </Inline>
      )}
      <Mosaic photos={story.photos} />
      <Translatable
        kind="story"
        source={{ ...story, title: announcement?.title }}
        own={author.id === me.id}
        free={announcement?.urgent}
      >
        {(shown) => <StoryText {...{ story, shown, inFeed }} />}
      </Translatable>
      {announcement && (announcement.ask || announcement.attachments.length > 0) && (
        <AnnouncementParts {...{ story, announcement }} />
      )}
      {can.react && <Reactions key={story.id} {...{ story, inFeed }} />}
      {can.oversee && <SeenBy story={story} />}
    </Sheet>
  );
});

const styles = StyleSheet.create({
  header: { paddingVertical: space.m, paddingStart: space.l, paddingEnd: space.s },
  names: { flex: 1 },
  child: { alignItems: 'center', minWidth: touchTarget, maxWidth: 72 },
  huddle: { maxWidth: 54, flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 2 },
  text: { marginHorizontal: space.l },
  kind: { marginHorizontal: space.l, marginBottom: space.s },
  title: { marginBottom: space.xs },
  seen: { paddingHorizontal: space.l, borderRadius: 0 },
  underPhotos: { marginTop: space.m },
  last: { marginBottom: space.l },
  more: { alignSelf: 'flex-start', marginStart: space.xs },
  reactions: { padding: space.xs },
  reaction: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.m,
    borderRadius: radius,
  },
});
