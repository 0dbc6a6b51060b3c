import { useLingui } from '@lingui/react/macro';
import { formatDateTime } from '@/i18n/format';
import { personName } from '@/i18n/personName';
import { usePagedQuery } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { EmptyState } from '@/ui/EmptyState';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';

export function SearchResults({ search }: { search: string }) {
  const { t } = useLingui();
  const results = usePagedQuery(
    'GET /api/messages',
    { query: { search } },
    { keepPrevious: true, staleOn: ['threads'] },
  );
  return (
    <PagedList
      query={results}
      rowHeight={90}
      extraData={search}
      row={({ threadId, seq, otherName, sentAt, body }) => (
        <Row
          start={<AdultAvatar name={otherName} />}
          title={personName(otherName)}
          detail={`${formatDateTime(sentAt)} · ${body}`}
          detailLines={3}
          // The words go along, so that a tablet keeps the results beside the thread.
          href={`/messages/${threadId}?at=${seq}&search=${encodeURIComponent(search)}`}
        />
      )}
      empty={
        <EmptyState doodle="magnifier" title={t`No message found`} text={t`Try fewer words, or the start of one.`} />
      }
    />
  );
}
