import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dialog } from './Dialog';
import type { FieldProps } from './Field';
import { Column } from './layout';
import { PickedField } from './PickedField';
import { Ruled } from './Sheet';
import { matchesSearch } from './search';
import { Text } from './Text';
import { TextField } from './TextField';
import { space } from './theme/metrics';
import { RadioRow } from './toggles';

export type Option<T> = { value: T; label: string; detail?: string; start?: ReactNode };
type Choice<T> = { options: readonly Option<T>[]; value: T | undefined; onChange: (value: T) => void };

const searchableFrom = 9;
const mostShown = 50;

/** A dialog for choosing one option. A long list gets a search field. */
export function Picker<T extends string>(props: Choice<T> & { title: string; open: boolean; onClose: () => void }) {
  const { title, open, onClose, options, value, onChange } = props;
  const { t } = useLingui();
  const [search, setSearch] = useState('');
  const searchable = options.length >= searchableFrom;
  const found = options.filter((option) => matchesSearch(search, option.label, option.detail));

  function close() {
    setSearch('');
    onClose();
  }

  return (
    <Dialog title={title} open={open} onClose={close} flush tall={searchable}>
      {searchable && (
        <View style={styles.search}>
          <TextField
            kind="search"
            label={t`Search`}
            placeholder={t`Search`}
            hideLabel
            value={search}
            onChange={setSearch}
          />
        </View>
      )}
      <View role="radiogroup" aria-label={title}>
        <Ruled>
          {found.slice(0, mostShown).map((option) => (
            <RadioRow
              key={option.value}
              title={option.label}
              detail={option.detail}
              start={option.start}
              value={option.value === value}
              onChange={() => {
                close();
                onChange(option.value);
              }}
            />
          ))}
        </Ruled>
      </View>
      {(found.length === 0 || found.length > mostShown) && (
        <Column padded>
          <Text variant="detail" centered role="status">
            {found.length === 0 ? t`Nothing matches that search.` : t`Search to find the others.`}
          </Text>
        </Column>
      )}
    </Dialog>
  );
}

/** A form field that opens a `Picker`. */
export function Select<T extends string>({ options, value, onChange, ...field }: Choice<T> & FieldProps) {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  const shown = chosen?.label ?? t`Choose…`;
  return (
    <>
      <PickedField {...field} shown={shown} empty={!chosen} onPress={() => setOpen(true)} />
      <Picker title={field.label} open={open} onClose={() => setOpen(false)} {...{ options, value, onChange }} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.l, paddingTop: space.xs, paddingBottom: space.s },
});
