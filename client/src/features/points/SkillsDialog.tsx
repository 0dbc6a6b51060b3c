import type { ClassPoints, Skill } from '@classroom/contract/points';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { newId } from '@/device/ids';
import { api } from '@/sync/api';
import { Button, IconButton } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { Stepper } from '@/ui/Stepper';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme/metrics';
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
  // A toast's button would lie under this dialog, so a deleted skill keeps its row, and Undo is there.
  const [kept, setKept] = useState<Skill[]>([]);
  const rows = [...new Map([...kept, ...skills].map((skill) => [skill.id, skill])).values()];
  if (editing) return <SkillForm {...props} skill={editing} onClose={() => setEditing(undefined)} />;

  function remove({ id: skillId }: Skill) {
    setKept(rows);
    api('DELETE /api/classes/:classId/skills/:skillId', { params: { classId, skillId } }).then(onChange, toastError);
  }
  function restore({ id: skillId, name, value }: Skill) {
    const input = { params: { classId, skillId }, body: { name, value } };
    api('PUT /api/classes/:classId/skills/:skillId', input).then(onChange, toastError);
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
        {rows.map((skill) => {
          const name = skillLabel(skill.name, skill.key);
          return (
            <View key={skill.id} role="group" aria-label={name}>
              {skills.includes(skill) ? (
                <Row
                  start={<PointsPill value={skill.value} />}
                  title={name}
                  onPress={() => setEditing(skill)}
                  actions={
                    <IconButton
                      icon="delete-outline"
                      color="onSurfaceVariant"
                      label={t`Delete ${name}`}
                      onPress={() => remove(skill)}
                    />
                  }
                />
              ) : (
                <Inline style={styles.deleted}>
                  <Text variant="detail" role="status" style={styles.fill}>{t`Deleted: ${name}`}</Text>
                  <Button label={t`Undo`} variant="text" compact onPress={() => restore(skill)} />
                </Inline>
              )}
            </View>
          );
        })}
      </Ruled>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  deleted: { minHeight: 56, paddingStart: space.l, paddingEnd: space.s },
  fill: { flex: 1 },
});
