import { useState } from 'react';
import type { PickerProps } from './types';

/** How to open a field's picker, and the picker's props while it is open. */
export function usePicker(
  label: string,
  value: string,
  onChange: (value: string) => void,
): [open: () => void, picker: PickerProps | undefined] {
  const [isOpen, setOpen] = useState(false);
  const onClose = () => setOpen(false);
  function onPick(picked: string) {
    onClose();
    onChange(picked);
  }
  return [() => setOpen(true), isOpen ? { label, value, onPick, onClose } : undefined];
}
