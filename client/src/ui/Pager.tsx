import { pageSizes } from '@classroom/contract/limits';
import { useLingui } from '@lingui/react/macro';
import { formatNumber } from '@/i18n/format';
import { IconButton } from './Button';
import { Inline } from './layout';
import { Text } from './Text';

/** Turns the pages of a table. It shows nothing while one page holds every row. */
export function Pager({
  offset,
  total,
  size = pageSizes.table,
  onChange,
}: {
  offset: number;
  total: number;
  size?: number;
  onChange: (offset: number) => void;
}) {
  const { t } = useLingui();
  if (offset === 0 && total <= size) return null;
  const first = formatNumber(offset + 1);
  const last = formatNumber(Math.min(offset + size, total));
  const all = formatNumber(total);
  return (
    <Inline style={{ justifyContent: 'center' }}>
      <IconButton
        icon="chevron-left"
        label={t`Previous page`}
        disabled={offset === 0}
        onPress={() => onChange(offset - size)}
      />
      <Text variant="detail" role="status">{t`${first}–${last} of ${all}`}</Text>
      <IconButton
        icon="chevron-right"
        label={t`Next page`}
        disabled={offset + size >= total}
        onPress={() => onChange(offset + size)}
      />
    </Inline>
  );
}
