import type { Message, Thread } from '@classroom/contract/messages';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { memo, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, type ScrollView, StyleSheet, View } from 'react-native';
import { formatDay } from '@/i18n/format';
import { api } from '@/sync/api';
import { useOnline } from '@/sync/network';
import { useMe } from '@/sync/session';
import type { ThreadReader } from '@/sync/threads/ThreadReader';
import { refresh } from '@/sync/useQuery';
import { type ThreadMessages, useIsLoadingOlder, useUnsentMessages } from '@/sync/useThreadMessages';
import { Tag } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { Spinner } from '@/ui/Spinner';
import { floatingShadow, space } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';
import { useIsLookedAt } from '@/ui/useIsLookedAt';
import { MessageBubble, OutboxBubble } from './Bubbles';
import type { Opening } from './useOpening';

/** Within this distance of the end, the reader counts as being there. */
const NEAR_END = 80;
/** A glimpse of what came before the message that the thread starts at. */
const ABOVE_START = 96;

/** A bubble that is reused for the same side changes little more than its words. */
const sideOf = ({ fromFamily }: Message): string => (fromFamily ? 'family' : 'staff');

/** Tells the server only what the reader can really see. A failure is tried again when the network returns. */
function useMarkRead({ id: threadId, readSeq }: Thread, seq: number, atEnd: boolean): void {
  const [inFront, online] = [useIsLookedAt(), useOnline()];
  const due = inFront && online && atEnd && seq > readSeq;
  useEffect(() => {
    if (!due) return;
    api('PUT /api/threads/:threadId/read', { params: { threadId }, body: { seq } }).then(
      () => refresh('GET /api/unread'),
      () => undefined,
    );
  }, [due, threadId, seq]);
}

type Props = { thread: Thread; reader: ThreadReader; log: ThreadMessages; opening: Opening | undefined };

export function MessageList({ thread, reader, log, opening }: Props) {
  const { t } = useLingui();
  const colors = useColors();
  const isParent = useMe().role === 'parent';
  const list = useRef<LegendListRef>(null);
  const isReady = useRef(false);
  const { messages, hasNewer, olderError, loadOlder } = log;
  const [startIndex] = useState(() => messages.findIndex(({ seq }) => seq >= (opening?.startSeq ?? Infinity)));
  // Unknown until a list that starts further up has been laid out.
  const [atEnd, setAtEnd] = useState(startIndex < 0 ? true : undefined);
  useMarkRead(thread, log.completeThrough, opening !== undefined && atEnd === true);

  const isNewAfter = (seq: number) => (message: Message) =>
    message.seq > seq && message.fromFamily !== isParent && !message.unsent;
  const firstUnread = opening && messages.find(isNewAfter(opening.readSeq));
  const markerId = firstUnread && firstUnread.seq <= opening.lastSeq ? firstUnread.id : undefined;
  const hasNew = thread.unread > 0 || messages.some(isNewAfter(thread.readSeq));

  // Counted, so that the scroll follows the render that holds the latest messages.
  const [jumps, setJumps] = useState(0);
  useEffect(() => {
    if (jumps > 0) void list.current?.scrollToEnd({ animated: false });
  }, [jumps]);
  const jumpToLatest = () => void log.reachLatest().then(() => setJumps((count) => count + 1));

  function showWritten() {
    if (!list.current?.getState().isFollowingEnd) return jumpToLatest();
    // The list would follow by itself, but a frame later.
    (list.current.getNativeScrollRef() as ScrollView).scrollToEnd({ animated: false });
  }

  function onScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: {
    nativeEvent: NativeScrollEvent;
  }) {
    setAtEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END);
    // The list tells of reaching its start once, and can miss that it has left since, which would strand the reader.
    if (isReady.current && !olderError && contentOffset.y < layoutMeasurement.height) loadOlder();
  }

  function row({ item, index, data }: { item: Message; index: number; data: readonly Message[] }) {
    const before = data[index - 1];
    // The first row gets a day only at the true start: gaining or losing one as older rows load would shift it.
    const startsDay = before
      ? new Date(before.sentAt).toDateString() !== new Date(item.sentAt).toDateString()
      : item.seq === 1;
    const bubble = (
      <MessageBubble message={item} read={item.seq <= thread.otherReadSeq} named={thread.kind === 'office'} />
    );
    return (
      <>
        {startsDay && <Marker label={formatDay(item.sentAt)} />}
        {item.id === markerId && <Marker label={t`Unread messages`} waiting />}
        {item.seq === opening?.foundSeq ? (
          <View testID="found" style={{ backgroundColor: colors.tertiaryContainer }}>
            {bubble}
          </View>
        ) : (
          bubble
        )}
      </>
    );
  }

  const older = olderError ? (
    <Button label={t`Load earlier messages`} variant="text" compact onPress={loadOlder} />
  ) : (
    <OlderSpinner reader={reader} />
  );
  return (
    <>
      <List
        ref={list}
        tabIndex={0}
        data={messages}
        extraData={`${thread.otherReadSeq} ${markerId} ${messages[0]?.seq}`}
        keyExtractor={({ id }) => id}
        getItemType={sideOf}
        renderItem={row}
        recycleItems
        estimatedItemSize={80}
        initialScrollAtEnd={startIndex < 0}
        initialScrollIndex={startIndex < 0 ? undefined : { index: startIndex, viewOffset: ABOVE_START }}
        onReady={() => {
          isReady.current = true;
          setAtEnd((list.current?.getState().distanceFromEnd ?? 0) < NEAR_END);
        }}
        alignItemsAtEnd
        maintainScrollAtEnd={!hasNewer}
        maintainVisibleContentPosition
        onStartReached={olderError ? undefined : loadOlder}
        onStartReachedThreshold={2}
        onEndReached={log.loadNewer}
        onEndReachedThreshold={2}
        onScroll={onScroll}
        ListHeaderComponent={<View style={styles.header}>{older}</View>}
        ListFooterComponent={<UnsentBubbles threadId={thread.id} log={log} onWritten={showWritten} />}
        contentContainerStyle={styles.content}
      />
      {(atEnd === false || hasNewer) && (
        <Button
          label={hasNew ? t`New messages` : t`Latest`}
          icon="arrow-down"
          variant={hasNew ? 'yellow' : 'tonal'}
          compact
          onPress={jumpToLatest}
          style={styles.jump}
        />
      )}
    </>
  );
}

function OlderSpinner({ reader }: { reader: ThreadReader }) {
  return useIsLoadingOlder(reader) && <Spinner />;
}

type UnsentProps = { threadId: string; log: ThreadMessages; onWritten: () => void };

/** Below the list's rows and not among them, or the list would place every row again at each step of a send. */
function UnsentBubbles({ threadId, log: { messages, hasNewer }, onWritten }: UnsentProps) {
  const unsent = useUnsentMessages(threadId, messages);
  const lastId = unsent.at(-1)?.id;
  const [heldAtFirst] = useState(() => new Set(unsent.map(({ id }) => id)));
  const tell = useEffectEvent(onWritten);
  useLayoutEffect(() => {
    if (lastId && !heldAtFirst.has(lastId)) tell();
  }, [lastId, heldAtFirst]);
  return !hasNewer && unsent.map((item) => <OutboxBubble key={item.id} item={item} />);
}

const Marker = memo(function Marker({ label, waiting }: { label: string; waiting?: boolean }) {
  return (
    <View style={styles.marker}>
      <Tag label={label} tone={waiting ? 'waiting' : 'neutral'} />
    </View>
  );
});

const styles = StyleSheet.create({
  content: { paddingLeft: 0, paddingRight: 0, paddingTop: 0, paddingBottom: space.s },
  header: { height: 48, alignItems: 'center', justifyContent: 'center' },
  marker: { flexDirection: 'row', justifyContent: 'center', paddingVertical: space.s },
  jump: { position: 'absolute', bottom: space.m, alignSelf: 'center', boxShadow: floatingShadow },
});
