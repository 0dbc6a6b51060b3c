import type { StudentRecord } from '@classroom/contract/students';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Column } from '@/ui/layout';
import { Rule, Ruled } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { CheckboxRow, RadioRow } from '@/ui/toggles';
import { download } from './download';

export function StudentExportDialog({ student, onClose }: { student: StudentRecord; onClose: () => void }) {
  const { t } = useLingui();
  const form = useForm('POST /api/students/:studentId/exports', {
    params: { studentId: student.id },
    initial: {},
    prepare: ({ guardianId, withSharedThreads = false }) => ({ withSharedThreads, ...(guardianId && { guardianId }) }),
    onDone: (ready) => download(ready).then(onClose),
  });
  const reader = form.field('guardianId');
  const shared = form.field('withSharedThreads');
  return (
    <Dialog
      title={t`Export records`}
      flush
      onClose={onClose}
      actions={<Button label={t`Download`} icon="download-outline" busy={form.busy} onPress={form.submit} />}
    >
      <View role="radiogroup" aria-label={t`Who is it for?`}>
        <Ruled>
          <RadioRow
            title={t`For the school`}
            detail={t`With every guardian's conversations`}
            value={!reader.value}
            onChange={() => reader.onChange(undefined)}
          />
          {student.guardians.map(({ id, name }) => (
            <RadioRow
              key={id}
              title={t`For ${name}`}
              detail={t`With nothing about other guardians`}
              value={reader.value === id}
              onChange={() => reader.onChange(id)}
            />
          ))}
        </Ruled>
      </View>
      <Rule />
      <CheckboxRow
        title={t`Add conversations shared with a sibling`}
        detail={t`They may tell of another child.`}
        value={shared.value ?? false}
        onChange={shared.onChange}
      />
      <Column padded>
        <Text variant="detail">{t`The audit log notes this export.`}</Text>
        <FormError form={form} />
      </Column>
    </Dialog>
  );
}
