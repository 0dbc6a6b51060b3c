import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { formatTimeOfDay } from '@/i18n/format';
import { Button } from './Button';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import type { FieldProps } from './Field';
import { Inline } from './layout';
import { PickedField } from './PickedField';
import { Rule } from './Sheet';
import { space } from './theme/metrics';

const twoDigits = (value: number): string => String(value).padStart(2, '0');
/** From 6 in the morning, since few things at school happen before. */
const hours = Array.from({ length: 24 }, (_, index) => twoDigits((index + 6) % 24));
const minutes = Array.from({ length: 12 }, (_, index) => twoDigits(index * 5));
const chip = { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.s, minWidth: 52 } as const;

/** A time of day as HH:MM, picked as an hour and then its minutes. */
export function TimeSelect({
  value,
  onChange,
  ...field
}: FieldProps & { value: string; onChange: (value: string) => void }) {
  const { t } = useLingui();
  const [picked, setPicked] = useState<string>();
  const [hour, minute] = (picked ?? value).split(':');

  function finish(time: string) {
    setPicked(undefined);
    onChange(time);
  }

  return (
    <>
      <PickedField {...field} shown={formatTimeOfDay(value)} icon="clock-outline" onPress={() => setPicked(value)} />
      {picked && (
        <Dialog
          title={`${field.label}: ${formatTimeOfDay(picked)}`}
          onClose={() => setPicked(undefined)}
          actions={<Button label={t`Done`} onPress={() => finish(picked)} />}
        >
          <Inline wrap gap="xs" role="radiogroup" aria-label={t`Hour`}>
            {hours.map((each) => (
              <Chip
                key={each}
                role="radio"
                label={formatTimeOfDay(`${each}:00`, { hourOnly: true })}
                selected={each === hour}
                onPress={() => setPicked(`${each}:${minute}`)}
                style={chip}
              />
            ))}
          </Inline>
          <Rule />
          <Inline wrap gap="xs" role="radiogroup" aria-label={t`Minutes`}>
            {minutes.map((each) => (
              <Chip
                key={each}
                role="radio"
                label={`:${each}`}
                selected={each === minute}
                onPress={() => finish(`${hour}:${each}`)}
                style={chip}
              />
            ))}
          </Inline>
        </Dialog>
      )}
    </>
  );
}
