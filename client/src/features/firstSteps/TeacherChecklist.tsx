import type { FirstSteps } from '@classroom/contract/firstSteps';
import { useLingui } from '@lingui/react/macro';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { optimistic } from '@/sync/useQuery';
import { Checklist } from '@/ui/Checklist';
import { space } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { useWaitingClasses } from '../joining/useWaitingFamilies';

function hide(): Promise<unknown> {
  return optimistic({ 'GET /api/first-steps': () => ({ steps: null }) }, () => api('DELETE /api/first-steps')).catch(
    toastError,
  );
}

export function TeacherChecklist({ steps }: { steps: FirstSteps }) {
  const { t } = useLingui();
  const [room] = useMe().classes;
  const [waiting] = useWaitingClasses();
  return (
    <Checklist
      title={t`Get your class started`}
      onDismiss={hide}
      style={{ marginBottom: space.m }}
      steps={[
        {
          title: t`Create a class`,
          detail: t`Name it, and you get a code to give to families.`,
          done: steps.hasClass,
          href: '/classes?new=1',
        },
        {
          title: t`Invite families`,
          detail: t`Share the code, or print a handout. Their requests come to you.`,
          done: steps.invited,
          href: room && `/classes/${room.id}/invite`,
        },
        {
          title: t`Approve the first family`,
          detail: t`Nobody sees the class until you approve them.`,
          done: steps.approved,
          href: waiting && `/classes/${waiting.id}`,
        },
        {
          title: t`Post your first story`,
          detail: t`A photo and a few words are enough.`,
          done: steps.posted,
          href: room && '/stories/new',
        },
      ]}
    />
  );
}
