import type { Ask, ChildAnswers, Wording } from '@classroom/contract/answers';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { api } from '@/sync/api';
import { refresh } from '@/sync/useQuery';
import { Tag } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Field } from '@/ui/Field';
import { Column, Inline } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { Segmented } from '@/ui/Segmented';
import { Text, UserText } from '@/ui/Text';
import { toastError } from '@/ui/toast';
import { describeSigning, statusLabel, statusTones } from './words';

function Answer({ answer, ask, wording }: { answer: ChildAnswers['answers'][number]; ask: Ask; wording?: Wording }) {
  const { t } = useLingui();
  const [showing, setShowing] = useState(false);
  const status = answer.allowed === false ? 'no' : 'yes';
  const bodyOf = ({ text, questions }: NonNullable<Wording['translated']>) =>
    [text, ...questions].filter(Boolean).join('\n');
  return (
    <Column gap="s">
      <Inline wrap>
        <Tag label={statusLabel(status, ask.kind)} tone={statusTones[status]} />
        {answer.outdated && <Tag label={t`Before the last edit`} tone="waiting" />}
      </Inline>
      <Text variant="detail">{describeSigning(answer)}</Text>
      {ask.questions.map(({ id, text }, at) =>
        answer.replies[at] ? (
          <Column key={id} gap="xs">
            <UserText variant="label">{text}</UserText>
            <UserText>{answer.replies[at]}</UserText>
          </Column>
        ) : null,
      )}
      {wording && showing ? (
        <>
          <Note tone="neutral" title={wording.title} text={bodyOf(wording)} />
          {wording.translated && (
            <Note tone="neutral" icon="translate" title={wording.translated.title} text={bodyOf(wording.translated)} />
          )}
        </>
      ) : (
        <Button
          label={t`Show what was signed`}
          variant="text"
          compact
          style={{ alignSelf: 'flex-start' }}
          onPress={() => setShowing(true)}
        />
      )}
    </Column>
  );
}

type Props = { storyId: string; ask: Ask; child: ChildAnswers; name: string; wordings: Wording[]; onClose: () => void };

export function ChildAnswersDialog({ storyId, ask, child, name, wordings, onClose }: Props) {
  const { t } = useLingui();
  const paper = child.answers.find(({ onPaper }) => onPaper);

  async function enter(status: 'yes' | 'no' | 'missing') {
    const body = { allowed: status === 'missing' ? null : status === 'yes' };
    await api('PUT /api/stories/:storyId/paper-slips/:studentId', { params: { storyId, studentId: child.id }, body });
    await refresh('GET /api/stories/:storyId/answers');
  }

  const choices = ask.kind === 'permission' ? (['yes', 'no', 'missing'] as const) : (['yes', 'missing'] as const);
  return (
    <Dialog title={name} onClose={onClose}>
      {child.answers.map((answer) => (
        <Answer
          key={`${answer.signedAt} ${answer.by}`}
          {...{ answer, ask }}
          wording={wordings.find(({ id }) => id === answer.wordingId)}
        />
      ))}
      <Field label={t`Returned on paper`}>
        <Segmented
          label={t`Returned on paper`}
          options={choices.map((value) => ({ value, label: statusLabel(value, ask.kind) }))}
          value={paper ? (paper.allowed === false ? 'no' : 'yes') : 'missing'}
          onChange={(status) => enter(status).catch(toastError)}
        />
      </Field>
    </Dialog>
  );
}
