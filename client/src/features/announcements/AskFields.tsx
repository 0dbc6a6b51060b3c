import type { NewAsk } from '@classroom/contract/answers';
import { addDays } from '@classroom/contract/days';
import { limits } from '@classroom/contract/limits';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { today } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { DaySelect } from '@/ui/DaySelect';
import { fieldMessage } from '@/ui/errorMessage';
import { Column } from '@/ui/layout';
import { Ruled, Section } from '@/ui/Sheet';
import { TextField } from '@/ui/TextField';
import { RadioRow } from '@/ui/toggles';

const USUAL_DAYS = 5;

export function AskFields({ value, onChange }: { value?: NewAsk; onChange: (ask?: NewAsk) => void }) {
  const { t } = useLingui();
  const choose = (kind: NewAsk['kind']) => () =>
    onChange({ dueDay: addDays(today(), USUAL_DAYS), questions: [], ...value, kind });
  const limit = limits.question;
  return (
    <Section
      title={t`Ask for an answer`}
      hint={value && t`Families who owe one are reminded the day before, and on the day.`}
    >
      <View role="radiogroup" aria-label={t`Ask for an answer`}>
        <Ruled>
          <RadioRow title={t`No answer needed`} value={!value} onChange={() => onChange(undefined)} />
          <RadioRow
            title={t`Acknowledgement`}
            detail={t`One tap to say that they have read it`}
            value={value?.kind === 'acknowledgement'}
            onChange={choose('acknowledgement')}
          />
          <RadioRow
            title={t`Permission slip`}
            detail={t`A signed yes or no for each child`}
            value={value?.kind === 'permission'}
            onChange={choose('permission')}
          />
        </Ruled>
      </View>
      {value && (
        <Column padded>
          <DaySelect label={t`Due day`} value={value.dueDay} onChange={(dueDay) => onChange({ ...value, dueDay })} />
          {value.kind === 'permission' && (
            <>
              {value.questions.map((question, index) => {
                const number = index + 1;
                return (
                  <TextField
                    key={number}
                    label={t`Question ${number}`}
                    limit={limit}
                    value={question}
                    error={question.length > limit ? fieldMessage({ problem: 'too_long', limit }) : undefined}
                    onChange={(text) =>
                      onChange({ ...value, questions: value.questions.map((each, at) => (at === index ? text : each)) })
                    }
                  />
                );
              })}
              {value.questions.length < limits.questions && (
                <Button
                  label={t`Add a question`}
                  icon="plus"
                  variant="tonal"
                  onPress={() => onChange({ ...value, questions: [...value.questions, ''] })}
                />
              )}
            </>
          )}
        </Column>
      )}
    </Section>
  );
}
