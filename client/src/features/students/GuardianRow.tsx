import type { StudentRecord } from '@classroom/contract/students';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { View } from 'react-native';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { AdultAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import type { IconName } from '@/ui/icons/Icon';
import { Inline } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { space } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { printInvitations } from '../rosterInvitations/printing';
import { printResetSlip } from './resetSlip';

type Props = { student: StudentRecord; guardian: StudentRecord['guardians'][number]; onLeave: () => void };

/** A guardian on a student's record, with what the office does for someone at its counter. */
export function GuardianRow({ student, guardian, onLeave }: Props) {
  const { t } = useLingui();
  const { id, name, joined, identifier } = guardian;
  const mayWrite = useMe().role !== 'district_admin' && !student.withdrawn;
  const [room] = student.classes;

  async function write() {
    const thread = await api('POST /api/threads', { body: { userId: id } });
    onLeave();
    router.push(`/messages/${thread.id}`);
  }

  const action = (label: string, icon: IconName, act: () => Promise<void>) => (
    <Button {...{ label, icon }} variant="tonal" compact onPress={() => act().catch(toastError)} />
  );
  return (
    <View role="group" aria-label={name}>
      <Row start={<AdultAvatar name={name} />} title={name} detail={joined ? identifier : t`Not joined yet`} />
      <Inline wrap style={{ paddingHorizontal: space.l, paddingBottom: space.m }}>
        {joined && mayWrite && action(t`Send a message`, 'message-outline', write)}
        {joined && action(t`Reset password`, 'lock-reset', () => printResetSlip(guardian))}
        {!joined &&
          room &&
          action(t`Print an invitation`, 'printer-outline', () => printInvitations(room.id, room.name, [id]))}
      </Inline>
    </View>
  );
}
