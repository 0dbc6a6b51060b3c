import { useLingui } from '@lingui/react/macro';
import { api } from '@/sync/api';
import { Button } from '@/ui/Button';
import { toast, toastError } from '@/ui/toast';

export function NudgeButton({ storyId, who }: { storyId: string; who: 'unseen' | 'owing' }) {
  const { t } = useLingui();
  const nudge = () =>
    api('POST /api/stories/:storyId/nudge', { params: { storyId }, body: { who } }).then(
      () => toast(t`Reminder sent`),
      toastError,
    );
  return <Button label={t`Remind them`} icon="bell-ring-outline" compact onPress={nudge} />;
}
