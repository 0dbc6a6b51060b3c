import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { enqueue } from '@/sync/outbox';
import { useMe } from '@/sync/session';
import { Chip } from '@/ui/Chip';
import { Field } from '@/ui/Field';
import { Inline } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { goBack } from '@/ui/TopBar';
import { useScope } from '../joining/scope';
import { StoryForm } from './StoryForm';
import { useNewStoryDraft } from './storyDraft';

export function NewStoryScreen() {
  const { t } = useLingui();
  const { classes, can } = useMe();
  const scope = useScope();
  const saved = useNewStoryDraft();
  const [draft, setDraft, clearDraft] = saved;
  const [tried, setTried] = useState(false);
  // With several classes and none in the switcher, nothing is assumed: photos must not reach the wrong families.
  const wanted = classes.length === 1 ? [classes[0]?.id] : (draft.classIds ?? [scope.current.filter.classId]);
  const classIds = classes.map(({ id }) => id).filter((id) => wanted.includes(id));
  if (!can.post) return <Redirect href="/" />;

  async function post() {
    setTried(true);
    if (classIds.length === 0) return;
    await enqueue('story', { classIds, text: draft.text.trim(), commentsOpen: draft.commentsOpen }, draft.photos);
    clearDraft();
    goBack('/');
  }

  const toggle = (id: string) =>
    setDraft({
      ...draft,
      classIds: classIds.includes(id) ? classIds.filter((each) => each !== id) : [...classIds, id],
    });
  return (
    <StoryForm title={t`New story`} action={t`Post`} draft={saved} onSubmit={post}>
      {classes.length > 1 && (
        <Sheet padded>
          <Field label={t`Post to`} error={tried && classIds.length === 0 ? t`Choose at least one class.` : undefined}>
            <Inline wrap role="group" aria-label={t`Post to`}>
              {classes.map(({ id, name }) => (
                <Chip
                  key={id}
                  label={name}
                  icon={classIds.includes(id) ? 'check' : undefined}
                  selected={classIds.includes(id)}
                  onPress={() => toggle(id)}
                />
              ))}
            </Inline>
          </Field>
        </Sheet>
      )}
    </StoryForm>
  );
}
