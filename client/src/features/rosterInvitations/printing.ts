import { ApiError } from '@classroom/contract/errors';
import { msg, t } from '@lingui/core/macro';
import { printSlips } from '@/features/joining/personalSlips';
import { api } from '@/sync/api';

export async function printInvitations(classId: string, className: string, userIds?: string[]): Promise<void> {
  const { items } = await api('POST /api/classes/:classId/invitations', { params: { classId }, body: { userIds } });
  // They have joined meanwhile, or their link to the class has ended.
  if (items.length === 0) throw new ApiError('not_found');
  await printSlips(
    t`Invitations`,
    items.map(({ childNames, expiresAt, ...person }) => ({
      ...person,
      words(i18n) {
        const [name, names, date] = [className, childNames.join(', '), i18n.date(expiresAt, { dateStyle: 'long' })];
        return [
          i18n._(msg`Join ${name}`),
          i18n._(msg`Parent of ${names}`),
          i18n._(msg`See photos and news from class, and message the teacher.`),
          i18n._(msg`Point your phone's camera at the code. It is for you alone, and works once, until ${date}.`),
        ];
      },
    })),
  );
}
