import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { signOut, useUnsentCount } from '@/sync/session';
import { confirm } from '@/ui/confirm';
import { toastError } from '@/ui/toast';

/** Asks first if that would delete something unsent. */
export function useSignOut(): () => Promise<void> {
  const { t } = useLingui();
  const unsent = useUnsentCount();

  async function leave() {
    const message = plural(unsent, {
      one: "# story, message or award hasn't been sent yet. Signing out deletes it.",
      other: "# stories, messages or awards haven't been sent yet. Signing out deletes them.",
    });
    const warning = { title: t`Sign out and lose what's unsent?`, message, action: t`Sign out anyway`, danger: true };
    if (unsent === 0 || (await confirm(warning))) await signOut();
  }

  return () => leave().catch(toastError);
}
