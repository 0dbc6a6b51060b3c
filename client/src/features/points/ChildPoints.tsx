import { milestones } from '@classroom/contract/achievements';
import type { StudentPoints } from '@classroom/contract/points';
import { plural, t } from '@lingui/core/macro';
import { View } from 'react-native';
import { formatAgo, formatNumber, formatPlainDay } from '@/i18n/format';
import { usePagedQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Grid } from '@/ui/Grid';
import { Icon, type IconName } from '@/ui/icons/Icon';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Meter } from '@/ui/Meter';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme/metrics';
import { makeStyles } from '@/ui/theme/theme';
import { PointsPill } from './PointsPill';
import { Scoreboard } from './Scoreboard';
import { skillLabel } from './skillLabel';

const BAR_HEIGHT = 72;

function badgeFor(points: (typeof milestones)[number]): [name: string, icon: IconName] {
  const badges: Record<typeof points, [string, IconName]> = {
    1: [t`Sprout`, 'sprout'],
    10: [t`Flower`, 'flower'],
    25: [t`Kite`, 'kite'],
    50: [t`Star`, 'star'],
    100: [t`Rocket`, 'rocket-launch'],
    200: [t`Trophy`, 'trophy'],
    500: [t`Crown`, 'crown'],
  };
  return badges[points];
}

/** Those reached, and the next one to reach. */
function Achievements({ achievements, positive }: StudentPoints) {
  const styles = useStyles();
  const next = milestones[achievements.length];
  const toGo =
    next &&
    plural(next - positive, { one: '# more point to the next badge', other: '# more points to the next badge' });
  return (
    <Section title={t`Achievements`}>
      <Grid minWidth={84} gap={space.m}>
        {milestones.slice(0, achievements.length + 1).map((points) => {
          const [name, icon] = badgeFor(points);
          const won = points !== next;
          return (
            <View
              key={points}
              role="img"
              aria-label={won ? t`${name}: earned` : t`${name}: not yet`}
              style={styles.badge}
            >
              <View style={[styles.medal, won && styles.won]}>
                <Icon name={won ? icon : 'lock-outline'} size={30} color={won ? 'onYellow' : undefined} />
              </View>
              <Text variant="caption">{name}</Text>
            </View>
          );
        })}
      </Grid>
      {next && toGo && (
        <Column padded gap="s">
          <Text variant="detail">{toGo}</Text>
          <Meter label={toGo} value={positive / next} />
        </Column>
      )}
    </Section>
  );
}

function Weeks({ weeks }: StudentPoints) {
  const styles = useStyles();
  const most = Math.max(1, ...weeks.map(({ points }) => Math.abs(points)));
  return (
    <Section title={t`Week by week`}>
      <View style={styles.chart}>
        {weeks.map(({ day, points }) => {
          const week = formatPlainDay(day, { month: 'long', day: 'numeric' });
          return (
            <View key={day} role="img" aria-label={t`Week of ${week}: ${points}`} style={styles.week}>
              <Text variant="caption" color="onSurface">
                {formatNumber(points)}
              </Text>
              <View
                style={[styles.bar, points < 0 && styles.lost, { height: 2 + (Math.abs(points) / most) * BAR_HEIGHT }]}
              />
              <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1}>
                {formatPlainDay(day, { month: 'numeric', day: 'numeric' })}
              </Text>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

export function ChildPoints({ studentId }: { studentId: string }) {
  const query = usePagedQuery(
    'GET /api/students/:studentId/points',
    { params: { studentId } },
    { staleOn: ['points'] },
  );
  return (
    <Loaded query={query}>
      {(points) => (
        <>
          <Scoreboard child={points.child} heading={points.child.firstName} total={points.total} />
          <Achievements {...points} />
          {query.items?.length ? (
            <>
              <Weeks {...points} />
              <Section title={t`History`}>
                {query.items.map(({ id, skillName, skillKey, value, className, createdAt }) => (
                  <Row
                    key={id}
                    start={<PointsPill value={value} />}
                    title={skillLabel(skillName, skillKey)}
                    detail={`${className} · ${formatAgo(createdAt)}`}
                  />
                ))}
                {query.hasMore && (
                  <Button label={t`Load more`} variant="text" busy={query.isLoadingMore} onPress={query.loadMore} />
                )}
              </Section>
            </>
          ) : (
            <EmptyState doodle="star" title={t`No points yet`} text={t`Points from the teacher will show up here.`} />
          )}
        </>
      )}
    </Loaded>
  );
}

const useStyles = makeStyles((colors) => ({
  badge: { alignItems: 'center', gap: space.xs },
  medal: {
    width: 56,
    height: 56,
    borderRadius: 28,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceVariant,
  },
  won: { backgroundColor: colors.yellow },
  chart: { flexDirection: 'row', alignItems: 'flex-end', padding: space.m },
  week: { flex: 1, alignItems: 'center', gap: space.xs },
  bar: { width: 20, borderRadius: 4, backgroundColor: colors.primary },
  lost: { backgroundColor: colors.error },
}));
