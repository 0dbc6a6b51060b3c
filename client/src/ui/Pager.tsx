import { pageSizes } from '@classroom/contract/limits';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent } from 'react';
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
  /** Null when more rows follow, and were not counted. */
  total: number | null;
  size?: number;
  onChange: (offset: number) => void;
}) {
  const { t } = useLingui();
  const isLast = total !== null && offset + size >= total;
  const isEmptied = offset > 0 && total !== null && offset >= total;
  const turnBack = useEffectEvent(() => onChange(offset - size));
  useEffect(() => {
    if (isEmptied) turnBack();
  }, [isEmptied]);
  if (isEmptied || (offset === 0 && isLast)) return null;
  const first = formatNumber(offset + 1);
  const last = formatNumber(isLast ? total : offset + size);
  const all = total === null ? undefined : formatNumber(total);
  return (
    <Inline style={{ justifyContent: 'center' }}>
      <IconButton
        icon="chevron-left"
        label={t`Previous page`}
        disabled={offset === 0}
        onPress={() => onChange(offset - size)}
      />
      <Text variant="detail" role="status">
        {all ? t`${first}–${last} of ${all}` : t`${first}–${last} of many`}
      </Text>
      <IconButton icon="chevron-right" label={t`Next page`} disabled={isLast} onPress={() => onChange(offset + size)} />
    </Inline>
  );
}
