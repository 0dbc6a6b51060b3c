import { type ReactNode, useState } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Sheet, useIsFlush } from './Sheet';
import { Text } from './Text';
import { space } from './theme/metrics';
import { makeStyles } from './theme/theme';

export type TableColumn<T> = { title: string; flex?: number; cell: (row: T) => ReactNode };

type Props<T> = {
  label: string;
  columns: readonly TableColumn<T>[];
  rows: readonly T[];
  keyOf: (row: T) => string;
  /** For a pointer, anywhere on the row. A cell must hold a control that does the same, for keyboards and screen readers. */
  onRowPress?: (row: T) => void;
};

/** Beside the sidebar of an upright tablet, four columns would break words in two. */
const ROOMY_FROM = 1000;

/** Whether a list of records has room to be a table. If not, it is shown as rows. */
export function useFitsTable(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return !useIsFlush() && width / fontScale >= ROOMY_FROM;
}

function BodyRow({ onPress, children }: { onPress?: () => void; children: ReactNode }) {
  const styles = useStyles();
  const [hovered, setHovered] = useState(false);
  const style = [styles.row, styles.ruled, hovered && styles.hovered];
  if (!onPress)
    return (
      <View role="row" style={style}>
        {children}
      </View>
    );
  return (
    <Pressable
      role="row"
      accessible={false}
      tabIndex={-1}
      onPointerEnter={() => setHovered(true)}
      onPointerLeave={() => setHovered(false)}
      {...{ onPress, style }}
    >
      {children}
    </Pressable>
  );
}

/** A table for wide screens. A cell that is a string is set as text, and a column with nothing in it is left out. */
export function Table<T>({ label, columns: all, rows, keyOf, onRowPress }: Props<T>) {
  const styles = useStyles();
  const columns = all.filter(({ cell }) => rows.length === 0 || rows.some((row) => cell(row) !== ''));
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
        <BodyRow key={keyOf(row)} onPress={onRowPress && (() => onRowPress(row))}>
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
        </BodyRow>
      ))}
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  hovered: { backgroundColor: colors.background },
  ruled: { borderTopWidth: 1, borderColor: colors.outlineVariant },
}));
