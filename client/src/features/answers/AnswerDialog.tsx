import type { Ask } from '@classroom/contract/answers';
import { limits } from '@classroom/contract/limits';
import type { Story } from '@classroom/contract/stories';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { fieldMessage } from '@/ui/errorMessage';
import { Field } from '@/ui/Field';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { LinkedText } from '@/ui/LinkedText';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Segmented } from '@/ui/Segmented';
import { UserText } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { toastError } from '@/ui/toast';
import { AttachmentButton } from '../announcements/Attachments';
import { Translatable } from '../translation/Translatable';
import { acknowledge, showAnswered, useShown } from './answering';

type Props = { story: Story; onClose: () => void };

function Wording({ story }: { story: Story }) {
  const { title, urgent, attachments = [] } = story.announcement ?? {};
  return (
    <Column gap="s">
      <Translatable kind="story" source={{ ...story, title }} free={urgent}>
        {(shown) => (
          <View>
            <UserText variant="strong">{shown.title}</UserText>
            {shown.text !== '' && <LinkedText>{shown.text}</LinkedText>}
            {shown.toggle}
          </View>
        )}
      </Translatable>
      {attachments.map((attachment) => (
        <AttachmentButton key={attachment.id} attachment={attachment} />
      ))}
    </Column>
  );
}

export function SlipDialog({ story, ask, child, onClose }: Props & { ask: Ask; child: Ask['children'][number] }) {
  const { t } = useLingui();
  const shown = useShown(story);
  const { mine, firstName: name } = child;
  const form = useForm('PUT /api/stories/:storyId/slips/:studentId', {
    params: { storyId: story.id, studentId: child.id },
    // Neither yes nor no is chosen for them.
    initial: {
      ...shown,
      allowed: mine?.allowed as boolean,
      replies: ask.questions.map((_, at) => mine?.replies[at] ?? ''),
      signedName: '',
    },
    prepare: (values) => ({ ...values, ...shown }),
    onDone: () => showAnswered().then(onClose),
  });
  const [allowed, replies] = [form.field('allowed'), form.field('replies')];
  const question = t`Do you give permission for ${name}?`;

  return (
    <FormDialog title={t`Permission slip`} action={t`Sign`} form={form} onClose={onClose}>
      <Wording story={story} />
      <Field label={question} error={allowed.error && t`Choose yes or no.`}>
        <Segmented
          label={question}
          options={[
            { value: 'true', label: t`Yes` },
            { value: 'false', label: t`No` },
          ]}
          value={String(allowed.value)}
          onChange={(value) => allowed.onChange(value === 'true')}
        />
      </Field>
      {allowed.value !== false &&
        ask.questions.map(({ id, text }, at) => {
          const problem = form.problems[`replies.${at}`];
          return (
            <Translatable
              key={id}
              kind="question"
              source={{ id, text, lang: story.lang }}
              follows={story.id}
              free={story.announcement?.urgent}
            >
              {(label) => (
                <TextField
                  label={label.text}
                  limit={limits.reply}
                  value={replies.value[at] ?? ''}
                  error={problem && fieldMessage(problem)}
                  onChange={(typed) =>
                    replies.onChange(replies.value.map((each, index) => (index === at ? typed : each)))
                  }
                />
              )}
            </Translatable>
          );
        })}
      <TextField
        label={t`Your full name`}
        hint={t`Typing your name signs this slip.`}
        kind="name"
        {...form.text('signedName')}
      />
    </FormDialog>
  );
}

function AcknowledgeDialog({ story, onClose }: Props) {
  const { t } = useLingui();
  const shown = useShown(story);
  return (
    <Dialog
      title={t`Please read`}
      onClose={onClose}
      actions={
        <Button
          label={t`I have read this`}
          icon="check"
          onPress={() => acknowledge(story.id, shown).then(onClose, toastError)}
        />
      }
    >
      <Wording story={story} />
    </Dialog>
  );
}

/** Answers an announcement from outside its card. */
export function AnswerDialog({
  storyId,
  childId,
  onClose,
}: {
  storyId: string;
  childId?: string;
  onClose: () => void;
}) {
  const { t } = useLingui();
  const query = useQuery('GET /api/stories/:storyId', { params: { storyId } }, { staleOn: ['stories'] });
  const story = query.data;
  const ask = story?.announcement?.ask;
  const child = ask?.children.find(({ id }) => id === childId);
  if (story && ask && child)
    return ask.kind === 'permission' ? (
      <SlipDialog {...{ story, ask, child, onClose }} />
    ) : (
      <AcknowledgeDialog {...{ story, onClose }} />
    );
  return (
    <Dialog title={t`Announcement`} onClose={onClose}>
      <Loaded query={query}>{(loaded) => <Wording story={loaded} />}</Loaded>
    </Dialog>
  );
}
