import type { ReactNode } from 'react';
import { Button } from './Button';
import { Inline } from './layout';
import { Row } from './Row';
import { Section } from './Sheet';
import { Table, type TableColumn, useFitsTable } from './Table';
import { space } from './theme/metrics';

type Props<T> = {
  label: string;
  rows: readonly T[];
  /** The heading of the first column, which holds each row's name and opens it. */
  nameTitle: string;
  nameOf: (row: T) => string;
  /** Before the name, such as an avatar. */
  startOf?: (row: T, size: number) => ReactNode;
  /** The other columns. On a phone, `detailOf` stands in for them. */
  columns: readonly TableColumn<T>[];
  detailOf: (row: T) => (string | false | null | undefined)[];
  /** While several are being picked, a row is a checkbox. */
  checked?: (row: T) => boolean;
  onOpen: (row: T) => void;
};

/** Records that open: a table on wide screens, and rows on a phone. */
export function RecordList<T extends { id: string }>({
  label,
  rows,
  nameTitle,
  nameOf,
  startOf,
  columns,
  detailOf,
  checked,
  onOpen,
}: Props<T>) {
  const press = (row: T) => ({
    onPress: () => onOpen(row),
    ...(checked && ({ role: 'checkbox', 'aria-checked': checked(row) } as const)),
  });
  if (!useFitsTable()) {
    return (
      <Section>
        {rows.map((row) => (
          <Row
            key={row.id}
            start={startOf?.(row, 40)}
            title={nameOf(row)}
            detail={detailOf(row).filter(Boolean).join(' · ')}
            {...press(row)}
          />
        ))}
      </Section>
    );
  }
  const name = (row: T) => (
    <Inline gap="xs">
      {startOf?.(row, 32)}
      <Button
        label={nameOf(row)}
        variant="text"
        compact
        alignStart
        {...press(row)}
        style={{ flexShrink: 1, paddingHorizontal: space.xs, marginVertical: -space.s }}
      />
    </Inline>
  );
  return (
    <Table
      label={label}
      rows={rows}
      keyOf={({ id }) => id}
      onRowPress={onOpen}
      columns={[{ title: nameTitle, flex: 3, cell: name }, ...columns]}
    />
  );
}
