/** A picker is open for as long as it is rendered. Its value is a day as YYYY-MM-DD, or a time as HH:MM. */
export type PickerProps = {
  label: string;
  value: string;
  onPick: (value: string) => void;
  onClose: () => void;
};
