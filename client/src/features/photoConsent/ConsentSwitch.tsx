import { t } from '@lingui/core/macro';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { toastError } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';

/** The viewer's own answer: a guardian's, or the office's. */
export function ConsentSwitch({ studentId, title }: { studentId: string; title: string }) {
  const params = { studentId };
  const { data, set } = useQuery('GET /api/students/:studentId/photo-consent', { params });
  const own = data?.own ?? true;
  const overruled = own && data?.allowed === false;
  return (
    <SwitchRow
      icon="camera-outline"
      title={title}
      detail={overruled ? t`Someone else has said no, so no photos are allowed.` : undefined}
      disabled={!data}
      value={own}
      onChange={(allowed) =>
        api('PUT /api/students/:studentId/photo-consent', { params, body: { allowed } }).then(set, toastError)
      }
    />
  );
}
