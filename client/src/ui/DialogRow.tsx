import { type ComponentType, useState } from 'react';
import { Icon } from './icons/Icon';
import { Row, type RowProps } from './Row';

/** A row that opens a dialog, which starts afresh each time. */
export function DialogRow({ dialog: Opened, ...row }: RowProps & { dialog: ComponentType<{ onClose: () => void }> }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row end={<Icon name="chevron-right" />} {...row} onPress={() => setOpen(true)} />
      {open && <Opened onClose={() => setOpen(false)} />}
    </>
  );
}
