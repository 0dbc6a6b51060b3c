import { addDays } from '@classroom/contract/days';
import { useLingui } from '@lingui/react/macro';
import { today } from '@/i18n/format';
import { DaySelect } from '@/ui/DaySelect';
import { Column, Pair } from '@/ui/layout';
import { Section } from '@/ui/Sheet';
import { TimeSelect } from '@/ui/TimeSelect';
import { SwitchRow } from '@/ui/toggles';

/** On this device's clock. */
export interface SendTime {
  day: string;
  time: string;
}

export function nextMorning(): SendTime {
  return { day: addDays(today(), 1), time: '07:30' };
}

export function SendTimeFields({ value, onChange }: { value: SendTime; onChange: (value: SendTime) => void }) {
  const { t } = useLingui();
  return (
    <Pair>
      <DaySelect label={t`Send on`} value={value.day} onChange={(day) => onChange({ ...value, day })} />
      <TimeSelect label={t`Send at`} value={value.time} onChange={(time) => onChange({ ...value, time })} />
    </Pair>
  );
}

export function SendLater({ value, onChange }: { value?: SendTime; onChange: (value?: SendTime) => void }) {
  const { t } = useLingui();
  return (
    <Section>
      <SwitchRow
        icon="send-clock-outline"
        title={t`Send later`}
        value={Boolean(value)}
        onChange={(on) => onChange(on ? nextMorning() : undefined)}
      />
      {value && (
        <Column padded>
          <SendTimeFields {...{ value, onChange }} />
        </Column>
      )}
    </Section>
  );
}
