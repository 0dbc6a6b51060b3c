import type { InboxFilter } from '@classroom/contract/messages';
import { useLingui } from '@lingui/react/macro';
import { Chip } from '@/ui/Chip';
import { Inline } from '@/ui/layout';
import { space } from '@/ui/theme/metrics';

export function FilterChips({ value, onChange }: { value: InboxFilter; onChange: (filter: InboxFilter) => void }) {
  const { t } = useLingui();
  const labels: Record<InboxFilter, string> = {
    open: t({ message: 'Open', context: 'conversations' }),
    mine: t`Mine`,
    unassigned: t`Unassigned`,
    done: t({ message: 'Done', context: 'conversations' }),
  };
  return (
    <Inline
      wrap
      gap="xs"
      role="radiogroup"
      aria-label={t`Show`}
      style={{ paddingHorizontal: space.s, paddingBottom: space.m }}
    >
      {(Object.keys(labels) as InboxFilter[]).map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={labels[filter]}
          selected={filter === value}
          onPress={() => onChange(filter)}
          style={{ paddingHorizontal: 6, flexGrow: 1, justifyContent: 'center' }}
        />
      ))}
    </Inline>
  );
}
