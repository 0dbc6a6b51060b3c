import { useLingui } from '@lingui/react/macro';
import { formatAgo } from '@/i18n/format';
import { discardUnsent, retryUnsent, type Unsent, useOutbox } from '@/sync/outbox';
import { Tag } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Column, Inline } from '@/ui/layout';
import { Section } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { awardStatus } from './awardStatus';

function UnsentAward({ award }: { award: Unsent<'watchAward'> }) {
  const { t } = useLingui();
  const { id, content, failure } = award;
  const { label, reason } = awardStatus(award);
  return (
    <Column gap="xs" style={{ paddingHorizontal: space.l, paddingVertical: space.m }}>
      <Text variant="strong">{content.label}</Text>
      <Inline role="status" wrap>
        <Tag label={label} tone={failure ? 'error' : 'waiting'} />
        <Text variant="detail">{formatAgo(new Date(content.awardedAt).toISOString())}</Text>
      </Inline>
      {reason && <Text variant="detail">{reason}</Text>}
      {failure && (
        <Inline wrap>
          <Button label={t`Retry`} icon="refresh" compact onPress={() => retryUnsent(id).catch(toastError)} />
          <Button label={t`Discard`} variant="text" compact onPress={() => discardUnsent(id).catch(toastError)} />
        </Inline>
      )}
    </Column>
  );
}

/** Awards from the watch that the server has yet to take, or has refused, in any of the teacher's classes. */
export function UnsentAwards() {
  const { t } = useLingui();
  const awards = useOutbox('watchAward');
  if (awards.length === 0) return null;
  return (
    <Section title={t`From your watch`}>
      {awards.map((award) => (
        <UnsentAward key={award.id} award={award} />
      ))}
    </Section>
  );
}
