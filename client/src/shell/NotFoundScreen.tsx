import { useLingui } from '@lingui/react/macro';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

export function NotFoundScreen() {
  const { t } = useLingui();
  return (
    <Screen title={t`Page not found`}>
      <EmptyState doodle="magnifier" title={t`Nothing at this address`} text={t`The link may be old, or cut short.`}>
        <Button label={t`Go to Home`} href="/" />
      </EmptyState>
    </Screen>
  );
}
