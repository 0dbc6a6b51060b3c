import type { LegendList, LegendListProps, LegendListRef } from '@legendapp/list/react-native';
import type { Ref } from 'react';
import { View } from 'react-native';
import { onDemand } from './onDemand';
import { useColumnStyle } from './Screen';
import { Skeleton } from './Skeleton';

function Outline() {
  return (
    <View style={useColumnStyle()}>
      <Skeleton />
    </View>
  );
}

// On demand, which keeps its weight out of the first screen.
const LegendOnDemand = onDemand(async () => (await import('@legendapp/list/react-native')).LegendList, Outline);
const Legend = LegendOnDemand as typeof LegendList;

export const preloadList = LegendOnDemand.preload;

// In a browser the list hands its styles to plain CSS, which has no `marginHorizontal`.
const centred = { marginLeft: 'auto', marginRight: 'auto' } as const;

/** A long list that fills a `layout="fill"` screen, inside its column and clear of its main action. */
export function List<T>({ contentContainerStyle, ...props }: LegendListProps<T> & { ref?: Ref<LegendListRef> }) {
  const column = useColumnStyle();
  return (
    <Legend
      style={{ flex: 1 }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[column, centred, contentContainerStyle]}
      {...props}
    />
  );
}
