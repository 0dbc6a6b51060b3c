import type { ReactNode } from 'react';
import type { Destination } from './destinations';

type Props = { at: readonly Destination[]; children: (count: number) => ReactNode };

const useNoBadge = () => 0;

/** Adds up the badges of some destinations. Each gets a component of its own, since each count is a hook. */
export function Waiting({ at: [first, ...rest], children }: Props) {
  if (!first) return children(0);
  return (
    <Count key={first.href} useBadge={first.useBadge ?? useNoBadge}>
      {(count) => <Waiting at={rest}>{(others) => children(count + others)}</Waiting>}
    </Count>
  );
}

function Count({ useBadge, children }: { useBadge: () => number; children: Props['children'] }) {
  return children(useBadge());
}
