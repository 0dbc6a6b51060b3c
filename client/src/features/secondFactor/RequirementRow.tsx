import { useLingui } from '@lingui/react/macro';
import { api } from '@/sync/api';
import { refreshMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { toastError } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';

export function RequirementRow() {
  const { t } = useLingui();
  const query = useQuery('GET /api/district/second-factor');
  return (
    <SwitchRow
      icon="shield-key-outline"
      title={t`Require two-step sign-in`}
      detail={t`Of district admins and principals`}
      value={query.data?.required ?? false}
      onChange={(required) =>
        api('PUT /api/district/second-factor', { body: { required } }).then(query.set).then(refreshMe).catch(toastError)
      }
    />
  );
}
