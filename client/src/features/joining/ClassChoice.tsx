import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { useMe } from '@/sync/session';
import { Button } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Inline } from '@/ui/layout';
import { PickedField } from '@/ui/PickedField';
import { Select } from '@/ui/Select';
import { Ruled } from '@/ui/Sheet';
import { CheckboxRow } from '@/ui/toggles';
import { nameClasses } from './nameClasses';
import { MOST_CHIPS, useScope } from './scope';

/** The class that something new is for, where that is plain. With several and none in the switcher, nothing is assumed. */
export function useLikelyClassIds(): string[] {
  const { classes } = useMe();
  const { classId } = useScope().current.filter;
  return classes.filter(({ id }) => classes.length === 1 || id === classId).map(({ id }) => id);
}

type Props = {
  label: string;
  value: string[];
  onChange: (classIds: string[]) => void;
  single?: boolean;
  error?: string;
};

const toggled = (ids: string[], id: string) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]);

function SeveralOfMany({ value, onChange, label, error }: Props) {
  const { t } = useLingui();
  const { classes } = useMe();
  const [open, setOpen] = useState(false);
  const chosen = classes.filter(({ id }) => value.includes(id));
  const close = () => setOpen(false);
  return (
    <>
      <PickedField
        {...{ label, error }}
        shown={nameClasses(chosen) || t`Choose…`}
        empty={chosen.length === 0}
        onPress={() => setOpen(true)}
      />
      <Dialog title={label} open={open} onClose={close} flush actions={<Button label={t`Done`} onPress={close} />}>
        <Ruled>
          <CheckboxRow
            icon="check-all"
            title={t`All my classes`}
            value={chosen.length === classes.length}
            onChange={(all) => onChange(all ? classes.map(({ id }) => id) : [])}
          />
          {classes.map(({ id, name }) => (
            <CheckboxRow
              key={id}
              title={name}
              value={value.includes(id)}
              onChange={() => onChange(toggled(value, id))}
            />
          ))}
        </Ruled>
      </Dialog>
    </>
  );
}

/** Chips for a few classes, a list for many, and nothing for a teacher of one. */
export function ClassChoice({ label, value, onChange, single, error: refusal }: Props) {
  const { t } = useLingui();
  const { classes } = useMe();
  const error = refusal && (value.filter(Boolean).length === 0 ? t`Choose at least one class.` : refusal);
  if (classes.length < 2) return null;
  if (classes.length > MOST_CHIPS) {
    const options = classes.map(({ id, name }) => ({ value: id, label: name }));
    return single ? (
      <Select {...{ label, error, options }} value={value[0]} onChange={(id) => onChange([id])} />
    ) : (
      <SeveralOfMany {...{ label, error, value, onChange }} />
    );
  }
  return (
    <Field {...{ label, error }}>
      <Inline wrap role={single ? 'radiogroup' : 'group'} aria-label={label}>
        {classes.map(({ id, name }) => (
          <Chip
            key={id}
            role={single ? 'radio' : 'checkbox'}
            label={name}
            icon={value.includes(id) ? 'check' : undefined}
            selected={value.includes(id)}
            onPress={() => onChange(single ? [id] : toggled(value, id))}
          />
        ))}
      </Inline>
    </Field>
  );
}
