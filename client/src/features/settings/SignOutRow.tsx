import { useLingui } from '@lingui/react/macro';
import { Row } from '@/ui/Row';
import { useSignOut } from './useSignOut';

export function SignOutRow() {
  const { t } = useLingui();
  return <Row icon="logout" title={t`Sign out`} danger onPress={useSignOut()} />;
}
