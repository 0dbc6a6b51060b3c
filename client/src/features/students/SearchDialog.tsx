import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Dialog } from '@/ui/Dialog';
import { hasMouse } from '@/ui/hasMouse';
import { Row } from '@/ui/Row';
import { SearchBar } from '@/ui/SearchBar';
import { Ruled } from '@/ui/Sheet';

type Props = {
  title: string;
  search: { value: string; onChange: (value: string) => void };
  onClose: () => void;
  children: ReactElement[] | undefined;
};

/** For choosing among more than a device can hold, so the server searches. */
export function SearchDialog({ title, search, onClose, children }: Props) {
  const { t } = useLingui();
  return (
    <Dialog title={title} onClose={onClose} flush tall>
      <SearchBar label={t`Search`} autoFocus={hasMouse()} {...search} />
      <Ruled>{children?.length === 0 ? <Row title={t`Nothing matches that search.`} /> : children}</Ruled>
    </Dialog>
  );
}
