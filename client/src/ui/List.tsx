import type { LegendList, LegendListProps, LegendListRef } from '@legendapp/list/react-native';
import type { Ref } from 'react';
import { onDemand } from './onDemand';
import { useColumnStyle } from './Screen';

// On demand, which keeps its weight out of the first screen.
const LegendOnDemand = onDemand(async () => (await import('@legendapp/list/react-native')).LegendList);
const Legend = LegendOnDemand as typeof LegendList;

export const preloadList = LegendOnDemand.preload;

/** A long list that fills a `layout="fill"` screen, inside its column and clear of its main action. */
export function List<T>({ contentContainerStyle, ...props }: LegendListProps<T> & { ref?: Ref<LegendListRef> }) {
  const column = useColumnStyle();
  return (
    <Legend
      style={{ flex: 1 }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[column, { marginHorizontal: 'auto' }, contentContainerStyle]}
      {...props}
    />
  );
}
