import { t } from '@lingui/core/macro';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/Row';
import { toastError } from '@/ui/toast';
import { ConsentSwitch } from './ConsentSwitch';

export function OfficeConsent({ studentId }: { studentId: string }) {
  const { data, set } = useQuery('GET /api/students/:studentId/photo-consent', { params: { studentId } });
  const clear = (userId: string) =>
    api('DELETE /api/students/:studentId/photo-consent/:userId', { params: { studentId, userId } }).then(
      set,
      toastError,
    );
  return (
    <>
      <ConsentSwitch studentId={studentId} title={t`The office allows photos`} />
      {data?.refusedBy.map(({ id, name, canClear }) => (
        <Row
          key={id}
          icon="camera-off-outline"
          title={t`${name} has said no to photos`}
          actions={canClear && <Button label={t`Remove`} variant="text" compact onPress={() => clear(id)} />}
        />
      ))}
    </>
  );
}
