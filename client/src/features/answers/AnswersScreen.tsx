import type { Ask } from '@classroom/contract/answers';
import { pageSizes } from '@classroom/contract/limits';
import type { Story } from '@classroom/contract/stories';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { saving } from '@/device/saving';
import { formatPlainDay, today } from '@/i18n/format';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { ChildAvatar } from '@/ui/Avatar';
import { Tag } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Inline } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Pager } from '@/ui/Pager';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section, Sheet } from '@/ui/Sheet';
import { Text, UserText } from '@/ui/Text';
import { toastError } from '@/ui/toast';
import { nameInClass } from '../joining/matching';
import { NudgeButton } from '../reach/NudgeButton';
import { ChildAnswersDialog } from './ChildAnswersDialog';
import { printAnswers } from './printAnswers';
import { countedStatuses, statusLabel, statusTones } from './words';

function Answers({ story, ask }: { story: Story; ask: Ask }) {
  const { t } = useLingui();
  const params = { storyId: story.id };
  const [offset, setOffset] = useState(0);
  const [openId, setOpenId] = useState<string>();
  const answers = useQuery(
    'GET /api/stories/:storyId/answers',
    { params, query: { offset } },
    { staleOn: ['reach'], keepPrevious: true },
  );
  const day = formatPlainDay(ask.dueDay);

  async function download() {
    const file = await api('GET /api/stories/:storyId/answers.csv', { params });
    await saving.saveBytes(`answers-${today()}.csv`, await file.arrayBuffer(), 'text/csv');
  }

  return (
    <Loaded query={answers}>
      {({ items, total, counts, wordings }) => {
        const open = items.find(({ id }) => id === openId);
        return (
          <>
            <Sheet padded>
              <UserText variant="heading">{story.announcement?.title ?? ''}</UserText>
              <Text variant="detail">{t`Due ${day}`}</Text>
              <Inline wrap>
                {countedStatuses(ask.kind, (status) => counts[status]).map(({ status, label }) => (
                  <Tag key={status} label={label} tone={statusTones[status]} />
                ))}
              </Inline>
              {counts.missing > 0 && story.can.edit && (
                <Note title={plural(counts.missing, { one: '# answer is missing', other: '# answers are missing' })}>
                  <NudgeButton storyId={story.id} who="owing" />
                </Note>
              )}
              <Inline wrap>
                <Button
                  label={t`Print the list`}
                  icon="printer-outline"
                  variant="tonal"
                  compact
                  onPress={() => printAnswers(story, ask).catch(toastError)}
                />
                <Button
                  label={t`Export CSV`}
                  icon="download-outline"
                  variant="tonal"
                  compact
                  onPress={() => download().catch(toastError)}
                />
              </Inline>
            </Sheet>
            {[...new Set(items.map(({ className }) => className))].map((className) => {
              const classmates = items.filter((child) => child.className === className);
              return (
                <Section key={className} title={className}>
                  {classmates.map((child) => (
                    <Row
                      key={child.id}
                      start={<ChildAvatar id={child.id} size={36} />}
                      title={nameInClass(child, classmates)}
                      detail={child.answers
                        .flatMap(({ replies }) => replies)
                        .filter(Boolean)
                        // Unquoted, a "No" about allergies reads as the answer to the slip.
                        .map((reply) => `“${reply}”`)
                        .join(' · ')}
                      detailLines={1}
                      end={<Tag label={statusLabel(child.status, ask.kind)} tone={statusTones[child.status]} />}
                      onPress={() => setOpenId(child.id)}
                    />
                  ))}
                </Section>
              );
            })}
            <Pager {...{ offset, total }} size={pageSizes.families} onChange={setOffset} />
            {open && (
              <ChildAnswersDialog
                storyId={story.id}
                {...{ ask, wordings }}
                child={open}
                name={nameInClass(open, items)}
                onClose={() => setOpenId(undefined)}
              />
            )}
          </>
        );
      }}
    </Loaded>
  );
}

export function AnswersScreen() {
  const { t } = useLingui();
  const { id: storyId } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t`Answers`} back={`/stories/${storyId}`}>
      <Loaded query={useQuery('GET /api/stories/:storyId', { params: { storyId } })}>
        {(story) => story.announcement?.ask && <Answers story={story} ask={story.announcement.ask} />}
      </Loaded>
    </Screen>
  );
}
