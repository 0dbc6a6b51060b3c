import { displayName } from '@classroom/contract/studentNames';
import type { StudentRecord } from '@classroom/contract/students';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { AdultAvatar, ChildAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Dialog } from '@/ui/Dialog';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { space } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { SafetyRows } from '../custody/SafetyRows';
import { RecordRows } from '../records/RecordRows';
import { MergeDialog } from './MergeDialog';
import { MoveDialog } from './MoveDialog';
import { printResetSlip } from './resetSlip';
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

  async function writeTo(userId: string) {
    const { id } = await api('POST /api/threads', { body: { userId } });
    onClose();
    router.push(`/messages/${id}`);
  }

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
        {student.guardians.map((guardian) => {
          const { id, name, joined, identifier } = guardian;
          return (
            <View key={id}>
              <Row start={<AdultAvatar name={name} />} title={name} detail={joined ? identifier : t`Not joined yet`} />
              {joined && (
                <Inline
                  wrap
                  role="group"
                  aria-label={name}
                  style={{ paddingHorizontal: space.l, paddingBottom: space.m }}
                >
                  {role !== 'district_admin' && !student.withdrawn && (
                    <Button
                      label={t`Send a message`}
                      icon="message-outline"
                      variant="tonal"
                      compact
                      onPress={() => writeTo(id).catch(toastError)}
                    />
                  )}
                  <Button
                    label={t`Reset password`}
                    icon="lock-reset"
                    variant="tonal"
                    compact
                    onPress={() => printResetSlip(guardian).catch(toastError)}
                  />
                </Inline>
              )}
            </View>
          );
        })}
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
