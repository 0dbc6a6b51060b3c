import { sameLanguage } from '@classroom/contract/languages';
import type { Thread } from '@classroom/contract/messages';
import { useLingui } from '@lingui/react/macro';
import { personName } from '@/i18n/personName';
import { useLanguageName } from '@/sync/language';
import { useMe } from '@/sync/session';
import type { ThreadReader } from '@/sync/threads/ThreadReader';
import { cachedReplies, useQuery } from '@/sync/useQuery';
import { useIsEmpty, useThreadMessages, useThreadReader } from '@/sync/useThreadMessages';
import { AdultAvatar } from '@/ui/Avatar';
import { EmptyState } from '@/ui/EmptyState';
import { Failure } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { DeskBar } from '../office/DeskBar';
import { MessageBox } from './MessageBox';
import { MessageList } from './MessageList';
import { OfficeAvatar } from './ThreadRow';
import { type Opening, useOpening } from './useOpening';
import { connectionOf, isWithOffice } from './words';

/** The inbox's copy opens a thread at once, and lets one that was never opened be written to offline. */
function fromInbox(threadId: string): Thread | undefined {
  return cachedReplies('GET /api/threads')
    .flatMap(({ items }) => items)
    .find(({ id }) => id === threadId);
}

type ConversationProps = { thread: Thread; reader: ThreadReader; opening: Opening | undefined; waiting: boolean };

/** It watches the messages in place of the screen, so that they do not draw the bars again. */
function Conversation({ thread, reader, opening, waiting }: ConversationProps) {
  const { t } = useLingui();
  const log = useThreadMessages(reader);
  const isEmpty = useIsEmpty(thread.id, log.messages);
  if (waiting) return <Skeleton />;
  if (!isEmpty) return <MessageList key={opening?.startSeq} {...{ thread, reader, log, opening }} />;
  if (log.isLoading) return <Skeleton />;
  if (log.error && thread.lastSeq > 0) return <Failure error={log.error} onRetry={log.refresh} />;
  return (
    <EmptyState
      doodle="plane"
      title={t`Say hello`}
      text={
        thread.kind === 'office'
          ? t`The principal and the office staff share this conversation.`
          : t`This conversation is private.`
      }
    />
  );
}

export function ThreadScreen({ threadId, foundSeq }: { threadId: string; foundSeq?: number }) {
  const { t } = useLingui();
  const me = useMe();
  const languageName = useLanguageName();
  const query = useQuery('GET /api/threads/:threadId', { params: { threadId } }, { staleOn: ['threads', 'messages'] });
  const reader = useThreadReader(threadId);
  const listed = fromInbox(threadId);
  // Whichever copy has heard of more.
  const thread = query.data && query.data.lastSeq >= (listed?.lastSeq ?? 0) ? query.data : listed;
  const { opening, waiting } = useOpening({ thread, refreshThread: query.refresh, reader, foundSeq });

  if (!thread) {
    return (
      <Screen title={t`Messages`} back="/messages">
        {query.error ? <Failure error={query.error} onRetry={query.refresh} /> : <Skeleton />}
      </Screen>
    );
  }

  const { other, desk } = thread;
  const withOffice = isWithOffice(thread);
  const language = languageName(other.language);
  const about = [
    connectionOf(other, me.role === 'parent'),
    !sameLanguage(other.language, me.language) && t`Reads ${language}`,
  ];
  const closed = (
    <Column padded>
      <Text
        variant="detail"
        centered
      >{t`This conversation is closed, because no child connects you any longer. You can still read it.`}</Text>
    </Column>
  );

  return (
    <Screen
      title={withOffice ? t`School office` : personName(other.name)}
      subtitle={withOffice ? other.name : about.filter(Boolean).join(' · ')}
      titleStart={withOffice ? <OfficeAvatar size={36} /> : <AdultAvatar name={other.name} size={36} />}
      back="/messages"
      layout="fill"
      toolbar={desk && <DeskBar thread={thread} desk={desk} onChange={query.set} />}
      footer={thread.can.write ? <MessageBox thread={thread} /> : closed}
    >
      <Conversation {...{ thread, reader, opening, waiting }} />
    </Screen>
  );
}
