import type { Message } from '@classroom/contract/messages';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '@/i18n/format';
import { usePagedQuery, useQuery } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { space } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';
import { MessageBubble } from './Bubbles';

type Found = Message & { otherName: string };

/** How many messages to show on each side of the one that was found. */
const AROUND = 2;

function InContext({ found: { threadId, seq, otherName, sentAt }, onClose }: { found: Found; onClose: () => void }) {
  const { t } = useLingui();
  const colors = useColors();
  const page = useQuery('GET /api/threads/:threadId/messages', {
    params: { threadId },
    query: { after: Math.max(0, seq - AROUND - 1), before: seq + AROUND + 1 },
  });
  return (
    <Dialog
      title={`${otherName} · ${formatDateTime(sentAt)}`}
      flush
      onClose={onClose}
      actions={<Button label={t`Open conversation`} href={`/messages/${threadId}`} onPress={onClose} />}
    >
      <Loaded query={page}>
        {({ items }) =>
          items.map((message) => (
            <View
              key={message.id}
              style={{
                paddingVertical: space.xs,
                backgroundColor: message.seq === seq ? colors.tertiaryContainer : colors.background,
              }}
            >
              <MessageBubble message={message} />
            </View>
          ))
        }
      </Loaded>
    </Dialog>
  );
}

export function SearchResults({ search }: { search: string }) {
  const { t } = useLingui();
  const results = usePagedQuery(
    'GET /api/messages',
    { query: { search } },
    { keepPrevious: true, staleOn: ['threads'] },
  );
  const [found, setFound] = useState<Found>();
  return (
    <>
      <PagedList
        query={results}
        rowHeight={90}
        row={(message) => (
          <Row
            start={<AdultAvatar name={message.otherName} />}
            title={message.otherName}
            detail={`${formatDateTime(message.sentAt)} · ${message.body}`}
            detailLines={3}
            onPress={() => setFound(message)}
          />
        )}
        empty={
          <EmptyState doodle="magnifier" title={t`No message found`} text={t`Try fewer words, or the start of one.`} />
        }
      />
      {found && <InContext found={found} onClose={() => setFound(undefined)} />}
    </>
  );
}
