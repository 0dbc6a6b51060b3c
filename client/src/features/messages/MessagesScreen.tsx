import { useLingui } from '@lingui/react/macro';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMe } from '@/sync/session';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';
import { SplitView } from '@/ui/SplitView';
import { Inbox } from './Inbox';
import { NewMessage } from './NewMessage';
import { ThreadScreen } from './ThreadScreen';

export function MessagesScreen() {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!useMe().can.message) return <Redirect href="/" />;
  return (
    <SplitView
      list={<Inbox openId={id} />}
      detail={id === 'new' ? <NewMessage /> : id && <ThreadScreen key={id} threadId={id} />}
      placeholder={
        <Screen title={t`Conversation`}>
          <EmptyState doodle="plane" title={t`Choose a conversation`} />
        </Screen>
      }
    />
  );
}
