import type { InboxFilter } from '@classroom/contract/messages';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { useDraft } from '@/sync/useDraft';
import { type QueryOptions, usePagedQuery, useQuery } from '@/sync/useQuery';
import { IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { Rule } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';
import { useDebounced } from '@/ui/useDebounced';
import { NotesRow } from '../attendance/NotesRow';
import { Bell } from '../notifications/Bell';
import { PushOffer } from '../notifications/PushOffer';
import { FilterChips } from '../office/FilterChips';
import { SearchResults } from './SearchResults';
import { ThreadRow } from './ThreadRow';

const live: QueryOptions = { staleOn: ['messages', 'threads'] };

function openOffice(schoolId: string): Promise<void> {
  return api('POST /api/offices/:schoolId/thread', { params: { schoolId } }).then(
    ({ id }) => router.push(`/messages/${id}`),
    toastError,
  );
}

export function Inbox({ openId, searched }: { openId?: string; searched?: string }) {
  const { t } = useLingui();
  const { role } = useMe();
  const atDesk = role === 'principal' || role === 'office';
  const [filter, setFilter] = useDraft<InboxFilter>('inbox filter', 'open');
  const [typed, setTyped] = useState(searched);
  const search = useDebounced(typed)?.trim();
  const threads = usePagedQuery('GET /api/threads', { query: atDesk ? { filter } : {} }, live);
  const offices = useQuery('GET /api/offices', role === 'parent' ? {} : null, live).data?.items ?? [];
  const items = threads.items?.filter(({ id }) => !offices.some(({ thread }) => thread?.id === id));

  const pinned = (
    <View>
      <PushOffer />
      {atDesk && (
        <>
          <NotesRow />
          <Rule />
        </>
      )}
      {offices.map(({ schoolId, schoolName, thread }) => (
        <View key={schoolId}>
          <ThreadRow
            {...{ thread, schoolName }}
            current={Boolean(openId) && thread?.id === openId}
            {...(thread ? { href: `/messages/${thread.id}` } : { onPress: () => openOffice(schoolId) })}
          />
          <Rule />
        </View>
      ))}
    </View>
  );
  const empty = atDesk ? (
    <EmptyState
      doodle="star"
      title={t`Nothing waiting here`}
      text={t`Messages from families to the school office arrive in this inbox.`}
    />
  ) : (
    <EmptyState
      doodle="plane"
      title={t`No messages yet`}
      text={t`Each conversation is private, between one parent and one teacher.`}
    />
  );

  return (
    <Screen
      title={atDesk ? t`Office inbox` : t`Messages`}
      layout="fill"
      actions={
        <>
          {atDesk && <Bell />}
          <IconButton
            icon={typed === undefined ? 'magnify' : 'close'}
            label={typed === undefined ? t`Search` : t`Close search`}
            onPress={() => setTyped(typed === undefined ? '' : undefined)}
          />
        </>
      }
      toolbar={
        typed !== undefined ? (
          <SearchBar label={t`Search messages`} autoFocus={!searched} value={typed} onChange={setTyped} />
        ) : (
          atDesk && <FilterChips value={filter} onChange={setFilter} />
        )
      }
      mainAction={{ label: t`New message`, icon: 'pencil-outline', href: '/messages/new' }}
    >
      {search && typed ? (
        <SearchResults search={search} />
      ) : (
        <PagedList
          query={{ ...threads, items }}
          row={(thread) => <ThreadRow thread={thread} href={`/messages/${thread.id}`} current={thread.id === openId} />}
          rowHeight={88}
          extraData={openId}
          header={pinned}
          empty={empty}
        />
      )}
    </Screen>
  );
}
