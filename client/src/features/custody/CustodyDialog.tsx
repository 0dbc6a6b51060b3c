import type { Restriction } from '@classroom/contract/custody';
import { displayName } from '@classroom/contract/studentNames';
import type { StudentRecord } from '@classroom/contract/students';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { formatDate } from '@/i18n/format';
import { api } from '@/sync/api';
import { refresh, useQuery } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Dialog } from '@/ui/Dialog';
import { Loaded } from '@/ui/Loaded';
import { Column, Inline } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { space } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { AdultDialog } from './AdultDialog';
import { AdultPicker } from './AdultPicker';

function remainingAccess({ siblings, worksHere }: Restriction, child: string): string[] {
  const lines = siblings.map(({ child: other, className, shared }) => {
    const sibling = displayName(other);
    return shared
      ? t`${className}, through ${sibling}, and ${child} is in this class too`
      : t`${className}, through ${sibling}`;
  });
  return worksHere ? [...lines, t`Their work at this school`] : lines;
}

type BarredProps = { restriction: Restriction; child: string; onLook: (id: string) => void; onLift: () => void };

function Barred({ restriction, child, onLook, onLift }: BarredProps) {
  const { name, userId } = restriction;
  const date = formatDate(restriction.placedAt);
  const remains = remainingAccess(restriction, child);
  return (
    <>
      <Row bold start={<AdultAvatar name={name} />} title={name} detail={t`Barred since ${date}`} />
      <Column gap="s" style={{ paddingHorizontal: space.l, paddingBottom: space.m }}>
        {remains.length > 0 && (
          <Note icon="alert-circle-outline" title={t`Access that remains`} text={remains.join('\n')} />
        )}
        <Inline wrap>
          {userId && (
            <Button label={t`What can this adult see?`} variant="tonal" compact onPress={() => onLook(userId)} />
          )}
          <Button label={t`Lift the restriction`} variant="outlined" compact onPress={onLift} />
        </Inline>
      </Column>
    </>
  );
}

export function CustodyDialog({ student, onClose }: { student: StudentRecord; onClose: () => void }) {
  const params = { studentId: student.id };
  const query = useQuery('GET /api/students/:studentId/restrictions', { params }, { staleOn: ['roster'] });
  const [step, setStep] = useState<'pick' | { id: string }>();
  const child = displayName(student);
  const back = () => setStep(undefined);

  async function bar(name: string, userId?: string) {
    const question = {
      title: t`Bar ${name} from ${child}?`,
      message: t`They lose this child's classes, photos and messages at once. The child's codes and sign-ins end too, and only the office can then approve a parent for this child.`,
      action: t`Bar this adult`,
      danger: true,
    };
    if (!(await confirm(question))) return;
    const body = { id: newId(), ...(userId ? { userId } : { name }) };
    query.set(await api('POST /api/students/:studentId/restrictions', { params, body }));
    back();
    await refresh('GET /api/students');
  }

  async function lift({ id: restrictionId, name }: Restriction) {
    const question = {
      title: t`Lift the restriction on ${name}?`,
      message: t`They can read their old messages again, and ask to join a class.`,
      action: t`Lift the restriction`,
      danger: true,
    };
    if (!(await confirm(question))) return;
    query.set(
      await api('DELETE /api/students/:studentId/restrictions/:restrictionId', {
        params: { ...params, restrictionId },
      }),
    );
  }

  if (step === 'pick') {
    return (
      <AdultPicker
        title={t`Who is barred from ${child}?`}
        studentId={student.id}
        onPick={({ id, name }) => bar(name, id).catch(toastError)}
        onName={(name) => bar(name).catch(toastError)}
        onClose={back}
      />
    );
  }
  if (step) return <AdultDialog adult={step} onClose={back} />;
  return (
    <Dialog
      title={t`Custody restrictions`}
      flush
      onClose={onClose}
      actions={<Button label={t`Bar an adult`} icon="cancel" onPress={() => setStep('pick')} />}
    >
      <Loaded query={query}>
        {({ items }) => (
          <Ruled>
            {items.length === 0 && <Row icon="information-outline" title={t`Nobody is barred from ${child}`} />}
            {items.map((restriction) => (
              <Barred
                key={restriction.id}
                {...{ restriction, child }}
                onLook={(id) => setStep({ id })}
                onLift={() => lift(restriction).catch(toastError)}
              />
            ))}
          </Ruled>
        )}
      </Loaded>
    </Dialog>
  );
}
