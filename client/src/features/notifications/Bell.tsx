import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { Badge } from '@/ui/Badge';
import { IconButton } from '@/ui/Button';
import { useNotifications } from './useNotifications';

export const Bell = memo(function Bell() {
  const { t } = useLingui();
  const unread = useNotifications().data?.unread ?? 0;
  return (
    <View>
      <IconButton
        icon="bell-outline"
        href="/notifications"
        label={
          unread > 0 ? plural(unread, { one: 'Notifications, # new', other: 'Notifications, # new' }) : t`Notifications`
        }
      />
      <View aria-hidden pointerEvents="none" style={{ position: 'absolute', top: 0, end: 0 }}>
        <Badge count={unread} />
      </View>
    </View>
  );
});
