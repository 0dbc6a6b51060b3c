import { addDays, daysBetween, weekdayOf } from '@classroom/contract/days';
import type { OwnLanguage } from '@classroom/contract/languages';
import { fold } from '@classroom/contract/phrases/fold';
import type { Phrase } from '@classroom/contract/phrases/phrase';
import { slotReaders, slotsOf, writeSentence } from '@classroom/contract/phrases/sentence';
import { timeOf } from '@classroom/contract/phrases/time';
import type { When } from '@classroom/contract/phrases/when';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { today } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { DaySelect } from '@/ui/DaySelect';
import { Dialog } from '@/ui/Dialog';
import { Inline } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { TimeSelect } from '@/ui/TimeSelect';

type Props = { phrase: Phrase; language: OwnLanguage; onPick: (sentence: string) => void; onClose: () => void };

/** The shortest way to name a day that cannot be mistaken. */
function whenOf(day: string): When {
  const [inDays, weekday] = [daysBetween(today(), day), weekdayOf(day)];
  if (inDays === 0 || inDays === 1) return { inDays };
  if (inDays > 1 && inDays < 7) return { weekday };
  return { weekday, month: Number(day.slice(5, 7)), day: Number(day.slice(8)) };
}

/** Asks for a phrase's day, time or number. */
export function BlanksDialog({ phrase, language, onPick, onClose }: Props) {
  const { t } = useLingui();
  const slots = slotsOf(phrase);
  const [day, setDay] = useState(today);
  const [time, setTime] = useState('15:00');
  const [typed, setTyped] = useState('10');
  const number = slotReaders.number(fold(typed), language);
  const sentence = writeSentence(phrase, { when: whenOf(day), time: timeOf(time), number }, language);
  return (
    <Dialog
      title={t`Fill in the phrase`}
      onClose={onClose}
      actions={<Button label={t`Use this phrase`} disabled={!number} onPress={() => onPick(sentence)} />}
    >
      <Text variant="strong" role="status">
        {sentence}
      </Text>
      {slots.includes('when') && (
        <>
          <Inline wrap gap="xs">
            {[t`Today`, t`Tomorrow`].map((label, inDays) => {
              const near = addDays(today(), inDays);
              return <Chip key={label} label={label} selected={day === near} onPress={() => setDay(near)} />;
            })}
          </Inline>
          <DaySelect label={t`Day`} value={day} onChange={setDay} />
        </>
      )}
      {slots.includes('time') && <TimeSelect label={t`Time`} value={time} onChange={setTime} />}
      {slots.includes('number') && (
        <TextField
          label={t`Number`}
          inputMode="decimal"
          value={typed}
          onChange={setTyped}
          error={number ? undefined : t`Type a number.`}
        />
      )}
    </Dialog>
  );
}
