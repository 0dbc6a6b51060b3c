import { displayName } from '@classroom/contract/studentNames';
import type { StudentRecord } from '@classroom/contract/students';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { ChildAvatar } from '@/ui/Avatar';
import { confirm } from '@/ui/confirm';
import { Dialog } from '@/ui/Dialog';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';
import { SafetyRows } from '../custody/SafetyRows';
import { RecordRows } from '../records/RecordRows';
import { GuardianRow } from './GuardianRow';
import { MergeDialog } from './MergeDialog';
import { MoveDialog } from './MoveDialog';
import { factsOf } from './words';

export function RecordDialog({
  student,
  onDone,
  onClose,
}: {
  student: StudentRecord;
  onDone: () => void;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const { role } = useMe();
  const [step, setStep] = useState<'move' | 'merge'>();
  const child = displayName(student);
  const back = () => setStep(undefined);
  if (step === 'move') return <MoveDialog students={[student]} onDone={onDone} onClose={back} />;
  if (step === 'merge') return <MergeDialog {...{ student, onDone }} onClose={back} />;

  async function withdraw() {
    const question = {
      title: t`Withdraw ${child} from school?`,
      message: t`The family loses this year's classes at once. The record is kept.`,
      action: t`Withdraw from school`,
      danger: true,
    };
    if (await confirm(question))
      await api('POST /api/students/:studentId/withdraw', { params: { studentId: student.id } }).then(onDone);
  }

  return (
    <Dialog title={child} flush onClose={onClose}>
      <Ruled>
        <Row
          start={<ChildAvatar id={student.id} />}
          title={student.schoolName ?? child}
          detail={factsOf(student).join(' · ')}
        />
        {student.guardians.length === 0 && <Row icon="information-outline" title={t`No parent has joined`} />}
        {student.guardians.map((guardian) => (
          <GuardianRow key={guardian.id} {...{ student, guardian }} onLeave={onClose} />
        ))}
        <SafetyRows student={student} />
        <Row icon="account-switch-outline" title={t`Move to a class`} onPress={() => setStep('move')} />
        <Row icon="call-merge" title={t`Merge a duplicate`} onPress={() => setStep('merge')} />
        {role !== 'office' && <RecordRows student={student} />}
        {!student.withdrawn && (
          <Row icon="logout" danger title={t`Withdraw from school`} onPress={() => withdraw().catch(toastError)} />
        )}
      </Ruled>
    </Dialog>
  );
}
