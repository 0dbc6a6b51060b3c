import type { Ask } from '@classroom/contract/answers';
import type { Story } from '@classroom/contract/stories';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { formatDateTime, formatPlainDay } from '@/i18n/format';
import { Button } from '@/ui/Button';
import { Note } from '@/ui/Note';
import { toastError } from '@/ui/toast';
import { SlipDialog } from './AnswerDialog';
import { acknowledge, useShown } from './answering';

type Props = { story: Story; ask: Ask };

function Slip({ story, ask, child, due }: Props & { child: Ask['children'][number]; due: string }) {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const { firstName: name, answered, mine } = child;
  const [signer, when] = [mine?.signedName ?? '', mine ? formatDateTime(mine.signedAt) : ''];
  const outcome = mine?.allowed ? t`You said yes for ${name}` : t`You said no for ${name}`;
  return (
    <>
      <Note
        icon={answered ? 'check-circle-outline' : 'draw-pen'}
        tone={answered ? 'good' : 'waiting'}
        title={mine ? outcome : t`Permission slip for ${name}`}
        text={
          mine
            ? t`Signed by ${signer}, ${when}`
            : answered
              ? t`The school already has an answer. You can add your own.`
              : due
        }
      >
        {!story.archived && (
          <Button
            label={mine ? t`Change answer` : t`Read and sign`}
            variant={answered ? 'outlined' : 'filled'}
            compact
            onPress={() => setOpen(true)}
          />
        )}
      </Note>
      {open && <SlipDialog {...{ story, ask, child }} onClose={() => setOpen(false)} />}
    </>
  );
}

/** What an announcement asks of a parent, or for staff the way to its answers. */
export function AskBox({ story, ask }: Props) {
  const { t } = useLingui();
  const shown = useShown(story);
  const day = formatPlainDay(ask.dueDay);
  const due = t`Due ${day}`;
  const isSlip = ask.kind === 'permission';

  if (story.can.oversee) {
    return (
      <Note
        icon="clipboard-check-outline"
        tone="neutral"
        title={isSlip ? t`Permission slip` : t`Acknowledgement`}
        text={due}
      >
        <Button label={t`See answers`} compact href={`/stories/${story.id}/answers`} />
      </Note>
    );
  }
  if (isSlip) return ask.children.map((child) => <Slip key={child.id} {...{ story, ask, child, due }} />);
  if (ask.children.every(({ answered }) => answered))
    return <Note icon="check-circle-outline" tone="good" title={t`The school knows that your family has read this`} />;
  return (
    <Note icon="clipboard-check-outline" title={t`Please confirm that you have read this`} text={due}>
      {!story.archived && (
        <Button label={t`I have read this`} compact onPress={() => acknowledge(story.id, shown).catch(toastError)} />
      )}
    </Note>
  );
}
