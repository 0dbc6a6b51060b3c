import { isStaff } from '@classroom/contract/roles';
import type { Story } from '@classroom/contract/stories';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useMe } from '@/sync/session';
import { type PagedResult, useQuery } from '@/sync/useQuery';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { Skeleton } from '@/ui/Skeleton';
import { space } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';
import { useSeen } from '../reach/useSeen';
import { Translatable } from '../translation/Translatable';
import { StoryCard } from './StoryCard';

export function Gap() {
  return <View style={{ height: space.m }} />;
}

function PinnedRow({ story }: { story: Story }) {
  const { t } = useLingui();
  const colors = useColors();
  const { title = '', urgent } = story.announcement ?? {};
  return (
    <Translatable kind="story" source={{ ...story, title }} free={urgent}>
      {(shown) => (
        <Row
          icon={urgent ? 'alert-outline' : 'pin-outline'}
          title={shown.title}
          detail={urgent ? t`Urgent` : t`Pinned`}
          bold
          danger={urgent}
          href={`/stories/${story.id}`}
          style={urgent && { backgroundColor: colors.errorContainer }}
        />
      )}
    </Translatable>
  );
}

type Props = { feed: PagedResult<'GET /api/stories'>; header?: ReactNode; empty: ReactNode };

/** The posts, under whatever is urgent, pinned or scheduled. */
export function Feed({ feed, header, empty }: Props) {
  const [inView, setInView] = useState<string[]>([]);
  useSeen(feed.items?.filter(({ id }) => inView.includes(id)) ?? []);
  const scheduled = useQuery('GET /api/scheduled', isStaff(useMe().role) ? {} : null, { staleOn: ['scheduled'] });
  const waiting = scheduled.data?.items.length ?? 0;
  // The newest post comes right below these rows, and needs none. An urgent one's row is higher up.
  const pinned = (feed.data?.pinned ?? []).filter(
    ({ id, announcement }) => announcement?.urgent || id !== feed.items?.[0]?.id,
  );
  const rows = (wanted: boolean) =>
    pinned
      .filter((story) => story.announcement?.urgent === wanted)
      .map((story) => <PinnedRow key={story.id} story={story} />);
  const [urgent, kept] = [rows(true), rows(false)];

  return (
    <PagedList
      query={feed}
      row={(story) => <StoryCard story={story} inFeed />}
      rowHeight={420}
      separator={Gap}
      onInView={setInView}
      header={
        <View>
          {urgent.length > 0 && (
            <>
              <Section>{urgent}</Section>
              <Gap />
            </>
          )}
          {header}
          {kept.length + waiting > 0 && (
            <>
              <Section>
                {kept}
                {waiting > 0 && (
                  <Row
                    icon="send-clock-outline"
                    title={plural(waiting, { one: '# scheduled', other: '# scheduled' })}
                    href="/scheduled"
                  />
                )}
              </Section>
              <Gap />
            </>
          )}
        </View>
      }
      skeleton={<Skeleton shape="story" />}
      empty={empty}
    />
  );
}
