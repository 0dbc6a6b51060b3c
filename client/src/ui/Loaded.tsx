import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isNoAnswer, isRefusal } from '@/sync/failures';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { errorMessage } from './errorMessage';
import { useColumnStyle } from './Screen';
import { Skeleton } from './Skeleton';

type Props<T> = {
  /** What `useQuery` returns. */
  query: { data: T | undefined; error?: unknown; refresh: () => unknown };
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
};

/** Shows a query's data, and otherwise says why not. What was loaded before stays readable when a refresh fails. */
export function Loaded<T>({ query: { data, error, refresh }, skeleton = <Skeleton />, children }: Props<T>) {
  const column = useColumnStyle();
  if (data !== undefined) return children(data);
  if (error) return <Failure error={error} onRetry={refresh} />;
  return <View style={column}>{skeleton}</View>;
}

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useLingui();
  if (isRefusal(error, 'not_found')) {
    return (
      <EmptyState doodle="magnifier" title={t`Nothing here`} text={errorMessage(error)}>
        <Button label={t`Go to Home`} variant="tonal" href="/" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      doodle="cloud"
      title={isNoAnswer(error) ? t`No connection` : t`This didn't load`}
      text={errorMessage(error)}
    >
      <Button label={t`Try again`} icon="refresh" variant="tonal" onPress={onRetry} />
    </EmptyState>
  );
}
