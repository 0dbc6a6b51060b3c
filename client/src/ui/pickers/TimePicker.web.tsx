import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { formatTimeOfDay } from '@/i18n/format';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Dialog } from '../Dialog';
import { Inline } from '../layout';
import { Rule } from '../Sheet';
import { space } from '../theme/metrics';
import type { PickerProps } from './types';

const twoDigits = (value: number): string => String(value).padStart(2, '0');
/** From 6 in the morning, since few things at school happen before. */
const hours = Array.from({ length: 24 }, (_, index) => twoDigits((index + 6) % 24));
const minutes = Array.from({ length: 12 }, (_, index) => twoDigits(index * 5));
const chip = { flexGrow: 1, justifyContent: 'center', paddingHorizontal: space.s, minWidth: 52 } as const;

/** An hour, and then its minutes. */
export function TimePicker({ label, value, onPick, onClose }: PickerProps) {
  const { t } = useLingui();
  const [picked, setPicked] = useState(value);
  const [hour, minute] = picked.split(':');
  return (
    <Dialog
      title={`${label}: ${formatTimeOfDay(picked)}`}
      onClose={onClose}
      actions={<Button label={t`Done`} onPress={() => onPick(picked)} />}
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
            onPress={() => onPick(`${hour}:${each}`)}
            style={chip}
          />
        ))}
      </Inline>
    </Dialog>
  );
}
