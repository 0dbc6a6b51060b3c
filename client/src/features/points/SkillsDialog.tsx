import type { ClassPoints, Skill } from '@classroom/contract/points';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { api } from '@/sync/api';
import { Button, IconButton } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Dialog } from '@/ui/Dialog';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { Stepper } from '@/ui/Stepper';
import { TextField } from '@/ui/TextField';
import { toastError } from '@/ui/toast';
import { PointsPill } from './PointsPill';
import { skillLabel } from './skillLabel';

type Props = { classId: string; onChange: (points: ClassPoints) => void; onClose: () => void };

function SkillForm({ classId, skill: { id, name, key, value }, onChange, onClose }: Props & { skill: Skill }) {
  const { t } = useLingui();
  const form = useForm('PUT /api/classes/:classId/skills/:skillId', {
    params: { classId, skillId: id },
    initial: { name, value },
    onDone(points) {
      onChange(points);
      onClose();
    },
  });
  // A starter skill shows translated but is saved under its stored name, since any other name would rename it.
  const [field, label] = [form.text('name'), skillLabel(name, key)];
  return (
    <FormDialog title={name ? t`Edit skill` : t`New skill`} action={t`Save`} form={form} onClose={onClose}>
      <TextField
        label={t`Skill`}
        autoFocus
        {...field}
        value={field.value === name ? label : field.value}
        onChange={(typed) => field.onChange(typed === label ? name : typed)}
      />
      <Stepper
        label={t`Points`}
        hint={t`Past awards stay as they were.`}
        signed
        min={-5}
        max={5}
        {...form.field('value')}
      />
    </FormDialog>
  );
}

export function SkillsDialog({ skills, ...props }: Props & { skills: Skill[] }) {
  const { t } = useLingui();
  const { classId, onChange, onClose } = props;
  const [editing, setEditing] = useState<Skill>();
  if (editing) return <SkillForm {...props} skill={editing} onClose={() => setEditing(undefined)} />;

  async function remove(skillId: string, name: string) {
    const question = {
      title: t`Delete ${name}?`,
      message: t`Past awards stay as they were.`,
      action: t`Delete`,
      danger: true,
    };
    if (await confirm(question))
      onChange(await api('DELETE /api/classes/:classId/skills/:skillId', { params: { classId, skillId } }));
  }

  return (
    <Dialog
      title={t`Skills`}
      flush
      onClose={onClose}
      actions={
        <Button
          label={t`New skill`}
          icon="plus"
          onPress={() => setEditing({ id: newId(), name: '', key: null, value: 1 })}
        />
      }
    >
      <Ruled>
        {skills.map((skill) => {
          const { id, key, value } = skill;
          const name = skillLabel(skill.name, key);
          return (
            <Row
              key={id}
              start={<PointsPill value={value} />}
              title={name}
              onPress={() => setEditing(skill)}
              actions={
                <IconButton
                  icon="delete-outline"
                  color="onSurfaceVariant"
                  label={t`Delete ${name}`}
                  onPress={() => remove(id, name).catch(toastError)}
                />
              }
            />
          );
        })}
      </Ruled>
    </Dialog>
  );
}
