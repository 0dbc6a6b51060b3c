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
  const { id, at, search } = useLocalSearchParams<{ id?: string; at?: string; search?: string }>();
  const foundSeq = /^[1-9]\d{0,8}$/.test(at ?? '') ? Number(at) : undefined;
  if (!useMe().can.message) return <Redirect href="/" />;
  return (
    <SplitView
      list={<Inbox openId={id} searched={search} />}
      detail={
        id === 'new' ? (
          <NewMessage />
        ) : (
          id && <ThreadScreen key={`${id} ${foundSeq}`} threadId={id} foundSeq={foundSeq} />
        )
      }
      placeholder={
        <Screen title={t`Conversation`}>
          <EmptyState doodle="plane" title={t`Choose a conversation`} />
        </Screen>
      }
    />
  );
}
