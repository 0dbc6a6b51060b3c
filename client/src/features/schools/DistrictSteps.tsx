import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { inBackground } from '@/sync/failures';
import { useDraft } from '@/sync/useDraft';
import { useQuery } from '@/sync/useQuery';
import { Checklist } from '@/ui/Checklist';

export function DistrictSteps() {
  const { t } = useLingui();
  const [hidden, setHidden] = useDraft('district steps hidden', false);
  const { data: done, refresh } = useQuery('GET /api/district/first-steps', hidden ? null : {});
  // Each step is taken on another screen, while this one stays mounted.
  useFocusEffect(useCallback(() => inBackground(refresh()), [refresh]));
  if (hidden || !done) return null;
  return (
    <Checklist
      title={t`Get your schools started`}
      onDismiss={() => setHidden(true)}
      steps={[
        {
          title: t`Bring in your students`,
          detail: t`Import OneRoster or Clever files, or a spreadsheet. Teachers can also add their own.`,
          done: done.students,
          href: '/import',
        },
        {
          title: t`Invite a principal or a teacher`,
          detail: t`Teachers from your roster are listed there already.`,
          done: done.staff,
          href: '/staff',
        },
        {
          title: t`Invite families`,
          detail: t`Open a class to print its invitations, or leave it to its teacher.`,
          done: done.families,
          href: done.students ? '/classes' : undefined,
        },
        {
          title: t`Send your first announcement`,
          detail: t`Tell every family at once, and see who has read it.`,
          done: done.announcement,
          href: done.students ? '/announcements/new' : undefined,
        },
      ]}
    />
  );
}
