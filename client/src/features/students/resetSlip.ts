import { msg, t } from '@lingui/core/macro';
import { printSlips } from '@/features/joining/personalSlips';
import { api } from '@/sync/api';
import { confirm } from '@/ui/confirm';

export async function printResetSlip({ id: userId, name }: { id: string; name: string }): Promise<void> {
  const question = {
    title: t`Print a password reset slip for ${name}?`,
    message: t`Whoever holds it can open the account, so hand it over in person. The account and its teachers are told.`,
    action: t`Print`,
  };
  if (!(await confirm(question))) return;
  const { identifier, ...slip } = await api('POST /api/users/:userId/reset-slips', { params: { userId } });
  await printSlips(name, [
    {
      ...slip,
      words: (i18n) => [
        i18n._(msg`Choose a new password`),
        i18n._(msg`For ${name}, who signs in as ${identifier}.`),
        i18n._(msg`Point your phone's camera at this code`),
        i18n._(msg`Works once, within 24 hours`),
      ],
    },
  ]);
}
