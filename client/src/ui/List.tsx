import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import type { Ref } from 'react';
import { useColumnStyle } from './Screen';

/** A long list that fills a `layout="fill"` screen, inside its column and clear of its main action. */
export function List<T>({ contentContainerStyle, ...props }: LegendListProps<T> & { ref?: Ref<LegendListRef> }) {
  const column = useColumnStyle();
  return (
    <LegendList
      style={{ flex: 1 }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[column, { marginHorizontal: 'auto' }, contentContainerStyle]}
      {...props}
    />
  );
}
