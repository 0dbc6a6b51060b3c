import type { SheetHeading } from '@classroom/contract/rosters';
import { type SheetColumn, sheetColumns } from '@classroom/contract/sheetColumns';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Icon } from '@/ui/icons/Icon';
import { Row } from '@/ui/Row';
import { Picker } from '@/ui/Select';
import { Section } from '@/ui/Sheet';
import { columnNames } from './words';

/** How each column of a sheet was read. A correction reads the sheet again. */
export function Columns({
  headings,
  onChange,
}: {
  headings: SheetHeading[];
  onChange: (columns: SheetColumn[]) => void;
}) {
  const { t } = useLingui();
  const [open, setOpen] = useState<number>();
  const titleOf = (position: number) => {
    const number = position + 1;
    return headings[position]?.heading || t`Column ${number}`;
  };
  return (
    <>
      <Section
        title={t`Columns`}
        hint={t`Tap a column that was misread. Of a student's last name, only the initial is kept.`}
      >
        {headings.map(({ holds }, position) => (
          <Row
            key={position}
            title={titleOf(position)}
            detail={t(columnNames[holds])}
            end={<Icon name="pencil-outline" size={20} />}
            onPress={() => setOpen(position)}
          />
        ))}
      </Section>
      {open !== undefined && (
        <Picker
          title={titleOf(open)}
          open
          onClose={() => setOpen(undefined)}
          options={sheetColumns.map((value) => ({ value, label: t(columnNames[value]) }))}
          value={headings[open]?.holds}
          onChange={(chosen) => onChange(headings.map(({ holds }, position) => (position === open ? chosen : holds)))}
        />
      )}
    </>
  );
}
