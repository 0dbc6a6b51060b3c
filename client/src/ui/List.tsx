import type { LegendList, LegendListProps, LegendListRef } from '@legendapp/list/react-native';
import { lazy, type Ref, Suspense } from 'react';
import { useColumnStyle } from './Screen';

// On demand, which keeps its weight out of the first screen.
const Legend = lazy(async () => ({
  default: (await import('@legendapp/list/react-native')).LegendList,
})) as unknown as typeof LegendList;

/** A long list that fills a `layout="fill"` screen, inside its column and clear of its main action. */
export function List<T>({ contentContainerStyle, ...props }: LegendListProps<T> & { ref?: Ref<LegendListRef> }) {
  const column = useColumnStyle();
  return (
    <Suspense>
      <Legend
        style={{ flex: 1 }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[column, { marginHorizontal: 'auto' }, contentContainerStyle]}
        {...props}
      />
    </Suspense>
  );
}
