import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { space } from './theme/metrics';
import { makeStyles } from './theme/theme';

export type TableColumn<T> = { title: string; flex?: number; cell: (row: T) => ReactNode };

type Props<T> = { label: string; columns: readonly TableColumn<T>[]; rows: readonly T[]; keyOf: (row: T) => string };

/** A table for wide screens. A cell that is a string is set as text. */
export function Table<T>({ label, columns, rows, keyOf }: Props<T>) {
  const styles = useStyles();
  return (
    <Sheet role="table" aria-label={label}>
      <View role="row" style={styles.row}>
        {columns.map(({ title, flex = 1 }) => (
          <View key={title} role="columnheader" style={{ flex }}>
            <Text variant="label" color="onSurfaceVariant">
              {title}
            </Text>
          </View>
        ))}
      </View>
      {rows.map((row) => (
        <View key={keyOf(row)} role="row" style={[styles.row, styles.ruled]}>
          {columns.map(({ title, flex = 1, cell }) => {
            const content = cell(row);
            return (
              <View key={title} role="cell" style={{ flex }}>
                {typeof content === 'string' ? (
                  <Text variant="detail" color="onSurface">
                    {content}
                  </Text>
                ) : (
                  content
                )}
              </View>
            );
          })}
        </View>
      ))}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.l,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.outlineVariant },
}));
