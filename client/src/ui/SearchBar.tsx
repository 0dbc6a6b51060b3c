import { View } from 'react-native';
import { TextField } from './TextField';
import { readingWidth, space } from './theme/metrics';

/** The most that the server takes for a search. */
const longestSearch = 100;

/** A search field for a screen's `toolbar`. */
export function SearchBar({
  label,
  value,
  onChange,
  autoFocus,
}: {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange: (value: string) => void;
}) {
  return (
    <View style={{ maxWidth: readingWidth, paddingHorizontal: space.l, paddingBottom: space.m }}>
      <TextField
        kind="search"
        label={label}
        placeholder={label}
        hideLabel
        autoFocus={autoFocus}
        value={value}
        onChange={(typed) => onChange(typed.slice(0, longestSearch))}
      />
    </View>
  );
}
