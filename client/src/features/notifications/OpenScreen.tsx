import { addressOf, type DeepLink, linkTypes } from '@classroom/contract/links';
import type { Role } from '@classroom/contract/roles';
import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { api, isRefusal } from '@/sync/api';
import { switchRole, useMe } from '@/sync/session';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { toast } from '@/ui/toast';

/** Where the link leads, in whichever role can read it. With no answer from the server, what is cached decides. */
async function destinationOf(link: DeepLink, current: Role): Promise<string | undefined> {
  if (!linkTypes.includes(link.type)) return undefined;
  try {
    const { role } = await api('POST /api/notifications/open', { body: link });
    if (!role) return undefined;
    if (role !== current) await switchRole(role);
  } catch (error) {
    if (isRefusal(error, 'invalid')) return undefined;
  }
  return addressOf(link);
}

/** Every notification passes through here. It takes its own place in the history, so it opens its target once. */
export function OpenScreen() {
  const { type, id } = useLocalSearchParams<{ type: DeepLink['type']; id: string }>();
  const { role } = useMe();
  const find = useEffectEvent((link: DeepLink) => destinationOf(link, role));

  useEffect(() => {
    let wanted = true;
    void find({ type, id }).then((path) => {
      if (!wanted) return;
      router.replace(path ?? '/');
      if (!path) toast(t`That is gone, or you no longer have access to it.`, { failed: true });
    });
    return () => {
      wanted = false;
    };
  }, [type, id]);

  return (
    <Screen title={t`Opening…`}>
      <Skeleton />
    </Screen>
  );
}
