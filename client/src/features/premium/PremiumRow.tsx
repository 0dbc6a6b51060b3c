import { useLingui } from '@lingui/react/macro';
import { formatDate } from '@/i18n/format';
import { useMe } from '@/sync/session';
import { Row } from '@/ui/Row';

export function PremiumRow() {
  const { t } = useLingui();
  const { premium } = useMe();
  const until = premium.until && formatDate(premium.until);
  const held = {
    district: t`Provided by your district`,
    family: t`Through a family plan`,
    own: t`Paid until ${until}`,
  };
  return (
    <Row
      icon="star-outline"
      title={t`Premium`}
      detail={premium.source ? held[premium.source] : t`Translation and calendar sync`}
      href="/premium"
    />
  );
}
