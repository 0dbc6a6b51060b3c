import { pageSizes } from '@classroom/contract/limits';
import type { MissReason, Reach } from '@classroom/contract/reach';
import type { Story } from '@classroom/contract/stories';
import { displayName } from '@classroom/contract/studentNames';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { formatNumber } from '@/i18n/format';
import { useLanguageName } from '@/sync/language';
import { useQuery } from '@/sync/useQuery';
import { ChildAvatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Column, Inline } from '@/ui/layout';
import { Meter } from '@/ui/Meter';
import { Note } from '@/ui/Note';
import { Pager } from '@/ui/Pager';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section, Sheet } from '@/ui/Sheet';
import { Text, UserText } from '@/ui/Text';
import { toastError } from '@/ui/toast';
import { NudgeButton } from './NudgeButton';
import { printCopies } from './printCopies';
import { describeSeen } from './words';

const reasonWords: Record<MissReason, { title: MessageDescriptor; hint: MessageDescriptor }> = {
  not_opened: { title: msg`Not opened`, hint: msg`A reminder can reach them.` },
  failed: { title: msg`Delivery failed`, hint: msg`Their phone or mailbox did not take the notification.` },
  no_channel: { title: msg`No way to notify`, hint: msg`They have notifications off, and no email that can be used.` },
  not_joined: { title: msg`Not joined yet`, hint: msg`Only paper reaches them.` },
};

function Chart({
  title,
  bars,
}: {
  title: string;
  bars: { key: string; label: string; seen: number; families: number }[];
}) {
  if (bars.length < 2) return null;
  return (
    <Section title={title}>
      <Column padded>
        {bars.map(({ key, label, seen, families }) => (
          <Column key={key} gap="xs">
            <Inline>
              <Text variant="label" style={{ flex: 1 }}>
                {label}
              </Text>
              <Text variant="detail">{`${formatNumber(seen)}/${formatNumber(families)}`}</Text>
            </Inline>
            <Meter label={label} value={seen / families} />
          </Column>
        ))}
      </Column>
    </Section>
  );
}

function Summary({ story, reach }: { story: Story; reach: Reach }) {
  const { t } = useLingui();
  const nameOf = useLanguageName();
  const [untranslated, setUntranslated] = useState<string[]>([]);
  const names = untranslated.map(nameOf).join(', ');
  return (
    <Sheet padded>
      <UserText variant="detail" numberOfLines={2}>
        {story.announcement?.title ?? story.text}
      </UserText>
      <Text variant="heading" level={2}>
        {describeSeen(reach)}
      </Text>
      <Meter label={describeSeen(reach)} value={reach.seen / Math.max(1, reach.families)} />
      {reach.total > 0 && (
        <Inline wrap>
          {story.can.edit && reach.reasons.some(({ reason }) => reason !== 'not_joined') && (
            <NudgeButton storyId={story.id} who="unseen" />
          )}
          <Button
            label={t`Print copies`}
            icon="printer-outline"
            variant="tonal"
            compact
            onPress={() => printCopies(story.id).then(setUntranslated, toastError)}
          />
        </Inline>
      )}
      {reach.total > 0 && Boolean(story.announcement?.attachments.length) && (
        <Text variant="detail">{t`Printed copies name its PDFs, but do not include them.`}</Text>
      )}
      {names !== '' && (
        <Note
          icon="translate"
          text={t`No translation was available for ${names}, so those copies have your own words.`}
        />
      )}
    </Sheet>
  );
}

export function ReachScreen() {
  const { t } = useLingui();
  const nameOf = useLanguageName();
  const params = { storyId: useLocalSearchParams<{ id: string }>().id };
  const [offset, setOffset] = useState(0);
  const story = useQuery('GET /api/stories/:storyId', { params }).data;
  const query = useQuery(
    'GET /api/stories/:storyId/reach',
    { params, query: { offset } },
    { staleOn: ['reach'], keepPrevious: true },
  );

  return (
    <Screen title={t`Who has seen this`} back={`/stories/${params.storyId}`}>
      <Loaded query={query}>
        {(reach) => (
          <>
            {story && <Summary {...{ story, reach }} />}
            <Chart title={t`By class`} bars={reach.byClass.map((bar) => ({ ...bar, key: bar.id, label: bar.name }))} />
            <Chart
              title={t`By language`}
              bars={reach.byLanguage.map((bar) => ({
                ...bar,
                key: bar.language,
                label: bar.language ? nameOf(bar.language) : t`Not known`,
              }))}
            />
            {(Object.keys(reasonWords) as MissReason[]).map((reason) => {
              const families = reach.items.filter((family) => family.reason === reason);
              const count = reach.reasons.find((each) => each.reason === reason)?.families ?? 0;
              return (
                families.length > 0 && (
                  <Section
                    key={reason}
                    title={`${t(reasonWords[reason].title)} (${formatNumber(count)})`}
                    hint={t(reasonWords[reason].hint)}
                  >
                    {families.map(({ id, children, guardians, className, language }) => (
                      <Row
                        key={id}
                        start={<ChildAvatar id={id} size={36} />}
                        title={children.map(displayName).join(', ')}
                        detail={[...guardians, reach.byClass.length > 1 && className, language && nameOf(language)]
                          .filter(Boolean)
                          .join(' · ')}
                      />
                    ))}
                  </Section>
                )
              );
            })}
            <Pager offset={offset} total={reach.total} size={pageSizes.families} onChange={setOffset} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
