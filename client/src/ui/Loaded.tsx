import { ApiError } from '@classroom/contract/errors';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { errorMessage } from './errorMessage';
import { useColumnStyle } from './Screen';
import { Skeleton } from './Skeleton';

type Props<T> = {
  /** What `useQuery` returns. */
  query: { data: T | undefined; error?: unknown; mutate: () => unknown };
  skeleton?: ReactNode;
  children: (data: T) => ReactNode;
};

/** Shows a query's data, and otherwise says why not. What was loaded before stays readable when a refresh fails. */
export function Loaded<T>({ query: { data, error, mutate }, skeleton = <Skeleton />, children }: Props<T>) {
  const column = useColumnStyle();
  if (data !== undefined && !isMissing(error)) return children(data);
  if (error) return <Failure error={error} onRetry={() => mutate()} />;
  return <View style={column}>{skeleton}</View>;
}

function isMissing(error: unknown): boolean {
  return error instanceof ApiError && error.code === 'not_found';
}

export function Failure({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useLingui();
  if (isMissing(error)) {
    return (
      <EmptyState doodle="magnifier" title={t`Nothing here`} text={errorMessage(error)}>
        <Button label={t`Go to Home`} variant="tonal" href="/" />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      doodle="cloud"
      title={error instanceof ApiError ? t`This didn't load` : t`No connection`}
      text={errorMessage(error)}
    >
      <Button label={t`Try again`} icon="refresh" variant="tonal" onPress={onRetry} />
    </EmptyState>
  );
}
