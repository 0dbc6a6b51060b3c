import type { Message, Thread } from '@classroom/contract/messages';
import type { LegendListRef } from '@legendapp/list/react-native';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';
import { AppState, type NativeScrollEvent, StyleSheet, View } from 'react-native';
import { formatDay } from '@/i18n/format';
import { api } from '@/sync/api';
import { useOnline } from '@/sync/network';
import type { Unsent } from '@/sync/outbox';
import { useMe } from '@/sync/session';
import { refresh } from '@/sync/useQuery';
import type { ThreadMessages } from '@/sync/useThreadMessages';
import { Tag } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { List } from '@/ui/List';
import { Spinner } from '@/ui/Spinner';
import { floatingShadow, space } from '@/ui/theme/metrics';
import { MessageBubble, OutboxBubble } from './Bubbles';

/** Within this distance of the end, the reader counts as being there. */
const NEAR_END = 80;

type Entry = Message | Unsent<'message'>;

function useInFront(): boolean {
  const [active, setActive] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const listening = AppState.addEventListener('change', (state) => setActive(state === 'active'));
    return () => listening?.remove();
  }, []);
  return useIsFocused() && active;
}

/** Tells the server only what the reader can really see. A failure is tried again when the network returns. */
function useMarkRead({ id: threadId, readSeq }: Thread, seq: number, atEnd: boolean): void {
  const [inFront, online] = [useInFront(), useOnline()];
  const due = inFront && online && atEnd && seq > readSeq;
  useEffect(() => {
    if (!due) return;
    api('PUT /api/threads/:threadId/read', { params: { threadId }, body: { seq } }).then(
      () => refresh('GET /api/unread'),
      () => undefined,
    );
  }, [due, threadId, seq]);
}

export function MessageList({ thread, log }: { thread: Thread; log: ThreadMessages }) {
  const { t } = useLingui();
  const isParent = useMe().role === 'parent';
  const list = useRef<LegendListRef>(null);
  const [atEnd, setAtEnd] = useState(true);
  const { messages, unsent, hasOlder, olderError, loadOlder } = log;
  const entries = useMemo((): Entry[] => [...messages, ...unsent], [messages, unsent]);
  useMarkRead(thread, log.completeThrough, atEnd);

  // The marker stays where it was when the thread opened.
  const [opened] = useState({ readSeq: thread.readSeq, lastSeq: Math.max(thread.lastSeq, messages.at(-1)?.seq ?? 0) });
  const isNewAfter = (seq: number) => (message: Message) =>
    message.seq > seq && message.fromFamily !== isParent && !message.unsent;
  const firstUnread = messages.find(isNewAfter(opened.readSeq));
  const markerId = firstUnread && firstUnread.seq <= opened.lastSeq ? firstUnread.id : undefined;
  const hasNew = messages.some(isNewAfter(thread.readSeq));

  const lastUnsentId = unsent.at(-1)?.id;
  useEffect(() => {
    if (lastUnsentId) void list.current?.scrollToEnd({ animated: false });
  }, [lastUnsentId]);

  function onScroll({
    nativeEvent: { contentOffset, contentSize, layoutMeasurement },
  }: {
    nativeEvent: NativeScrollEvent;
  }) {
    setAtEnd(contentSize.height - layoutMeasurement.height - contentOffset.y < NEAR_END);
  }

  function row({ item, index, data }: { item: Entry; index: number; data: readonly Entry[] }) {
    if (!('seq' in item)) return <OutboxBubble item={item} />;
    const before = data[index - 1];
    // The first row gets a day only at the true start: gaining or losing one as older rows load would shift it.
    const startsDay =
      before && 'seq' in before
        ? new Date(before.sentAt).toDateString() !== new Date(item.sentAt).toDateString()
        : item.seq === 1;
    return (
      <View>
        {startsDay && <Marker label={formatDay(item.sentAt)} />}
        {item.id === markerId && <Marker label={t`Unread messages`} waiting />}
        <MessageBubble
          key={item.id}
          message={item}
          read={item.seq <= thread.otherReadSeq}
          named={thread.kind === 'office'}
        />
      </View>
    );
  }

  const older = olderError ? (
    <Button label={t`Load earlier messages`} variant="text" compact onPress={loadOlder} />
  ) : (
    hasOlder && <Spinner />
  );
  return (
    <>
      <List
        ref={list}
        tabIndex={0}
        data={entries}
        extraData={`${thread.otherReadSeq} ${markerId} ${messages[0]?.seq}`}
        keyExtractor={({ id }) => id}
        renderItem={row}
        recycleItems
        estimatedItemSize={80}
        initialScrollAtEnd
        alignItemsAtEnd
        maintainScrollAtEnd
        maintainVisibleContentPosition
        onStartReached={olderError ? undefined : loadOlder}
        onStartReachedThreshold={2}
        onScroll={onScroll}
        ListHeaderComponent={<View style={styles.header}>{older}</View>}
        contentContainerStyle={styles.content}
      />
      {!atEnd && (
        <Button
          label={hasNew ? t`New messages` : t`Latest`}
          icon="arrow-down"
          variant={hasNew ? 'yellow' : 'tonal'}
          compact
          onPress={() => list.current?.scrollToEnd({ animated: false })}
          style={styles.jump}
        />
      )}
    </>
  );
}

function Marker({ label, waiting }: { label: string; waiting?: boolean }) {
  return (
    <View style={styles.marker}>
      <Tag label={label} tone={waiting ? 'waiting' : 'neutral'} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: space.s },
  header: { height: 48, alignItems: 'center', justifyContent: 'center' },
  marker: { flexDirection: 'row', justifyContent: 'center', paddingVertical: space.s },
  jump: { position: 'absolute', bottom: space.m, alignSelf: 'center', boxShadow: floatingShadow },
});
