import { useLingui } from '@lingui/react/macro';
import { formatNumber, formatSigned } from '@/i18n/format';
import { IconButton } from './Button';
import { Field, type FieldProps } from './Field';
import { Inline } from './layout';
import { Text } from './Text';
import { useColors } from './theme/theme';

type Props = FieldProps & {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  signed?: boolean;
};

/** A small whole number, changed a step at a time. */
export function Stepper({ value, onChange, min, max, signed, ...field }: Props) {
  const { t } = useLingui();
  const { label } = field;
  const round = { backgroundColor: useColors().primaryContainer };
  return (
    <Field {...field}>
      <Inline role="group" aria-label={label}>
        <IconButton
          icon="minus"
          label={t`${label}: fewer`}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
          style={round}
        />
        <Text variant="title" role="status" centered style={{ minWidth: 48 }}>
          {signed ? formatSigned(value) : formatNumber(value)}
        </Text>
        <IconButton
          icon="plus"
          label={t`${label}: more`}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
          style={round}
        />
      </Inline>
    </Field>
  );
}
