import type { Adult } from '@classroom/contract/custody';
import { t } from '@lingui/core/macro';
import { useQuery } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Row } from '@/ui/Row';
import { useTableSearch } from '@/ui/useTableSearch';
import { SearchDialog } from '../students/SearchDialog';

type Props = {
  title: string;
  /** Until something is typed, only this student's adults are listed. */
  studentId?: string;
  onPick: (adult: Adult) => void;
  /** Offers the typed name too, for someone who has no account. */
  onName?: (name: string) => void;
  onClose: () => void;
};

export function AdultPicker({ title, studentId, onPick, onName, onClose }: Props) {
  const { query, search } = useTableSearch();
  const found = useQuery('GET /api/adults', { query: { search: query.search, studentId } }, { keepPrevious: true });
  const typed = search.value.trim();
  const rows = found.data?.items.map((adult) => (
    <Row
      key={adult.id}
      start={<AdultAvatar name={adult.name} />}
      title={adult.name}
      detail={adult.identifier || t`Not joined yet`}
      onPress={() => onPick(adult)}
    />
  ));
  if (onName) {
    rows?.push(
      typed ? (
        <Row key="typed" icon="plus" title={typed} detail={t`Someone with no account`} onPress={() => onName(typed)} />
      ) : (
        <Row key="hint" icon="magnify" title={t`Type a name to find anyone else, with or without an account.`} />
      ),
    );
  }
  return <SearchDialog {...{ title, search, onClose }}>{rows}</SearchDialog>;
}
