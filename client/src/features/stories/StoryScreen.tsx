import { limits } from '@classroom/contract/limits';
import type { Comment, Story } from '@classroom/contract/stories';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { newId } from '@/device/ids';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { useDraft } from '@/sync/useDraft';
import { refresh, usePagedQuery, useQuery } from '@/sync/useQuery';
import { Button, IconButton } from '@/ui/Button';
import { Composer } from '@/ui/Composer';
import { Icon } from '@/ui/icons/Icon';
import { Loaded } from '@/ui/Loaded';
import { Inline } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { toast } from '@/ui/toast';
import { useSeen } from '../reach/useSeen';
import { PhraseButton } from '../translation/PhraseButton';
import { CommentRow } from './CommentRow';
import { StoryCard } from './StoryCard';

function withRepliesInPlace(comments: Comment[]): Comment[] {
  return comments
    .filter(({ replyToId }) => !replyToId)
    .flatMap((comment) => [comment, ...comments.filter(({ replyToId }) => replyToId === comment.id)]);
}

export function StoryScreen() {
  const { t } = useLingui();
  const params = { storyId: useLocalSearchParams<{ id: string }>().id };
  const story = useQuery('GET /api/stories/:storyId', { params }, { staleOn: ['stories'] });
  useSeen(story.data ? [story.data] : []);
  const reacts = story.data?.can.react;
  const comments = usePagedQuery('GET /api/stories/:storyId/comments', reacts ? { params } : null, {
    staleOn: ['stories'],
    cursor: 'after',
  });
  const [answering, setAnswering] = useState<Comment>();

  return (
    <Screen
      title={story.data?.announcement ? t`Announcement` : t`Story`}
      back="/"
      footer={
        reacts &&
        story.data?.archived === false && (
          <CommentBox story={story.data} answering={answering} onAnswered={() => setAnswering(undefined)} />
        )
      }
    >
      <Loaded query={story} skeleton={<Skeleton shape="story" />}>
        {(loaded) => <StoryCard story={loaded} />}
      </Loaded>
      {reacts && (
        <Loaded query={{ ...comments, data: comments.items }} skeleton={null}>
          {(items) =>
            items.length > 0 && (
              <Section title={t`Comments`}>
                {withRepliesInPlace(items).map((comment) => (
                  <CommentRow key={comment.id} comment={comment} onReply={() => setAnswering(comment)} />
                ))}
                {comments.hasMore && (
                  <Button
                    label={t`Load more`}
                    variant="text"
                    busy={comments.isLoadingMore}
                    onPress={comments.loadMore}
                  />
                )}
              </Section>
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}

function CommentBox({ story, answering, onAnswered }: { story: Story; answering?: Comment; onAnswered: () => void }) {
  const { t } = useLingui();
  const teaches = useMe().role === 'teacher';
  const [text, setText, clearText] = useDraft(`comment ${story.id}`);
  /** Sending the same words again after a lost reply must not post them twice. */
  const attempt = useRef<{ id: string; text: string }>(undefined);

  async function send(typed: string) {
    if (attempt.current?.text !== typed) attempt.current = { id: newId(), text: typed };
    await api('POST /api/stories/:storyId/comments', {
      params: { storyId: story.id },
      body: { ...attempt.current, replyToId: answering?.id },
    });
    attempt.current = undefined;
    clearText();
    onAnswered();
    // On a phone, the new comment is often below the fold.
    toast(t`Comment sent`);
    await refresh('GET /api/stories/:storyId/comments');
  }

  const name = answering?.authorName ?? '';
  const isPrivate = answering ? answering.private : !teaches && !story.commentsOpen;
  const asTeacher = answering
    ? isPrivate
      ? t`Replying privately to ${name}`
      : t`Replying to ${name}, for the class to see`
    : t`Every family will see this.`;
  const asParent = isPrivate ? t`Only the teachers will see this.` : t`The class will see this, without your name.`;
  return (
    <Composer
      label={t`Write a comment`}
      value={text}
      onChange={setText}
      limit={limits.comment}
      onSend={send}
      start={<PhraseButton text={text} onChange={setText} />}
      above={
        <Inline style={{ paddingStart: 4 }}>
          <Icon name={isPrivate ? 'lock-outline' : 'account-group-outline'} size={16} />
          <Text variant="caption" style={{ flex: 1 }}>
            {teaches ? asTeacher : asParent}
          </Text>
          {answering && <IconButton icon="close" label={t`Cancel reply`} onPress={onAnswered} />}
        </Inline>
      }
    />
  );
}
