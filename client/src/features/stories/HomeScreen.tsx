import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { useOutbox } from '@/sync/outbox';
import { useMe } from '@/sync/session';
import { usePagedQuery } from '@/sync/useQuery';
import { IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { onDemand } from '@/ui/onDemand';
import { Screen } from '@/ui/Screen';
import { useFirstSteps } from '../firstSteps/useFirstSteps';
import { FirstStep, JoinStatus } from '../joining/JoinStatus';
import { JoinButton, ScopeChips } from '../joining/ScopeSwitcher';
import { useScope } from '../joining/scope';
import { Bell } from '../notifications/Bell';
import { Greeting } from '../points/Greeting';
import { TodoList } from '../todo/TodoList';
import { Feed, Gap } from './Feed';
import { UnsentStory } from './UnsentStory';

const TeacherChecklist = onDemand(async () => (await import('../firstSteps/TeacherChecklist')).TeacherChecklist);

export function HomeScreen() {
  const { t } = useLingui();
  const { can, classes, role } = useMe();
  const feed = usePagedQuery('GET /api/stories', { query: useScope().current.filter }, { staleOn: ['stories'] });
  const unsent = useOutbox('story').filter(({ id }) => !feed.items?.some((story) => story.id === id));
  const steps = useFirstSteps();

  const header = (
    <View>
      <Greeting />
      <JoinStatus />
      {steps && <TeacherChecklist steps={steps} />}
      {(role === 'teacher' || role === 'parent') && <TodoList />}
      {[...unsent].reverse().map((story) => (
        <View key={story.id}>
          <UnsentStory story={story} />
          <Gap />
        </View>
      ))}
    </View>
  );
  const nothingYet = (
    <EmptyState
      doodle="sprout"
      title={t`No posts yet.`}
      text={
        can.post
          ? t`Share a photo or a few words, and families see it right away.`
          : t`Photos and news from class will appear here.`
      }
    />
  );

  return (
    <Screen
      title={t`Home`}
      layout="fill"
      actions={
        role !== 'student' && (
          <>
            <JoinButton />
            {can.post && <IconButton icon="camera-outline" label={t`Post a photo`} href="/stories/new?camera=1" />}
            {can.post && <IconButton icon="bullhorn-outline" label={t`New announcement`} href="/announcements/new" />}
            <Bell />
          </>
        )
      }
      toolbar={<ScopeChips />}
      mainAction={can.post ? { label: t`New story`, icon: 'pencil-outline', href: '/stories/new' } : undefined}
    >
      <Feed
        feed={feed}
        header={header}
        empty={classes.length === 0 ? steps?.hasClass !== false && <FirstStep /> : unsent.length === 0 && nothingYet}
      />
    </Screen>
  );
}
