import { useLingui } from '@lingui/react/macro';
import { useMe } from '@/sync/session';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Inline } from '@/ui/layout';
import { useScope } from './scope';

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

/** Nothing for a teacher of one class. */
export function ClassChoice({ label, value, onChange, single, error }: Props) {
  const { t } = useLingui();
  const { classes } = useMe();
  if (classes.length < 2) return null;
  const toggled = (id: string) => (value.includes(id) ? value.filter((each) => each !== id) : [...value, id]);
  return (
    <Field label={label} error={error && (value.filter(Boolean).length === 0 ? t`Choose at least one class.` : error)}>
      <Inline wrap role={single ? 'radiogroup' : 'group'} aria-label={label}>
        {classes.map(({ id, name }) => (
          <Chip
            key={id}
            role={single ? 'radio' : 'checkbox'}
            label={name}
            icon={value.includes(id) ? 'check' : undefined}
            selected={value.includes(id)}
            onPress={() => onChange(single ? [id] : toggled(id))}
          />
        ))}
      </Inline>
    </Field>
  );
}
