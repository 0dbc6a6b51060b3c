import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { useOutbox } from '@/sync/outbox';
import { useMe } from '@/sync/session';
import { usePagedQuery } from '@/sync/useQuery';
import { EmptyState } from '@/ui/EmptyState';
import { PagedList } from '@/ui/PagedList';
import { Screen } from '@/ui/Screen';
import { Skeleton } from '@/ui/Skeleton';
import { space } from '@/ui/theme/metrics';
import { FirstStep, JoinStatus } from '../joining/JoinStatus';
import { JoinButton, ScopeChips } from '../joining/ScopeSwitcher';
import { useScope } from '../joining/scope';
import { Bell } from '../notifications/Bell';
import { Greeting } from '../points/Greeting';
import { StoryCard } from './StoryCard';
import { UnsentStory } from './UnsentStory';

function Gap() {
  return <View style={{ height: space.m }} />;
}

export function HomeScreen() {
  const { t } = useLingui();
  const { can, classes, role } = useMe();
  const feed = usePagedQuery('GET /api/stories', { query: useScope().current.filter }, { staleOn: ['stories'] });
  const unsent = useOutbox('story').filter(({ id }) => !feed.items?.some((story) => story.id === id));

  const header = (
    <View>
      <Greeting />
      <JoinStatus />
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
            <Bell />
          </>
        )
      }
      toolbar={<ScopeChips />}
      mainAction={can.post ? { label: t`New story`, icon: 'pencil-outline', href: '/stories/new' } : undefined}
    >
      <PagedList
        query={feed}
        row={(story) => <StoryCard story={story} inFeed />}
        rowHeight={420}
        separator={Gap}
        header={header}
        skeleton={<Skeleton shape="story" />}
        empty={classes.length === 0 ? <FirstStep /> : unsent.length === 0 && nothingYet}
      />
    </Screen>
  );
}
