import type { Reply } from '@classroom/contract/api';
import { normalizeCode, STUDENT_CODE_LENGTH } from '@classroom/contract/codes';
import { displayName } from '@classroom/contract/studentNames';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import useSWR from 'swr';
import { api, isRefusal } from '@/sync/api';
import { signIn, useSession } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { ChildAvatar } from '@/ui/Avatar';
import { BoardScreen } from '@/ui/BoardScreen';
import { Button } from '@/ui/Button';
import { errorMessage } from '@/ui/errorMessage';
import { FormError } from '@/ui/form/FormError';
import { useForm } from '@/ui/form/useForm';
import { Loaded } from '@/ui/Loaded';
import { Note } from '@/ui/Note';
import { Ruled } from '@/ui/Sheet';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { space } from '@/ui/theme/metrics';
import { RadioRow } from '@/ui/toggles';
import { StudentSignIn } from './StudentSignIn';

type OwnChild = Reply<'GET /api/children'>['items'][number];

export function JoinScreen() {
  const code = normalizeCode(useLocalSearchParams<{ code: string }>().code);
  return code.length === STUDENT_CODE_LENGTH ? <StudentSignIn code={code} /> : <JoinClass code={code} />;
}

function JoinClass({ code }: { code: string }) {
  const { t } = useLingui();
  const { me } = useSession();
  const preview = useSWR(['class code', code], () => api('POST /api/class-codes/preview', { body: { code } }), {
    shouldRetryOnError: false,
    revalidateOnFocus: false,
  });
  const children = useQuery('GET /api/children', me ? {} : null);

  if (!preview.data || isRefusal(preview.error, 'code_unknown')) {
    return (
      <BoardScreen doodle="magnifier" title={t`Join a class`} back="/join">
        {preview.error ? <Note tone="error" text={errorMessage(preview.error)} /> : <Skeleton />}
        {preview.error && !isRefusal(preview.error, 'code_unknown') && (
          <Button label={t`Try again`} onPress={() => preview.mutate()} />
        )}
        {preview.error && <Button label={t`Enter another code`} variant="outlined" href="/join" />}
      </BoardScreen>
    );
  }

  const { className, teacherNames } = preview.data;
  const teachers = teacherNames.join(', ');
  const params = { next: `/join/${code}` };
  return (
    <BoardScreen doodle="school" title={className} text={teachers && t`Taught by ${teachers}`} back="/join">
      {me ? (
        <Loaded query={children}>{({ items }) => <ChildForm code={code} known={items} />}</Loaded>
      ) : (
        <>
          <Text centered>{t`To join, you need an account. It takes a minute.`}</Text>
          <Button label={t`Create a parent account`} href={{ pathname: '/sign-up', params }} />
          <Button label={t`I already have an account`} variant="outlined" href={{ pathname: '/welcome', params }} />
        </>
      )}
    </BoardScreen>
  );
}

function ChildForm({ code, known }: { code: string; known: OwnChild[] }) {
  const { t } = useLingui();
  const [picked, setPicked] = useState<OwnChild | 'another'>();
  const child = picked === 'another' ? undefined : picked;
  const adding = known.length === 0 || picked === 'another';
  const form = useForm('POST /api/links', {
    initial: { code, firstName: '', lastInitial: '' },
    prepare: (typed) => (child ? { code, ...child, studentId: child.studentId ?? undefined } : typed),
    async onDone(session) {
      await signIn(session);
      router.dismissTo('/');
    },
  });

  return (
    <>
      <Text variant="heading" level={2}>{t`Who is your child in this class?`}</Text>
      {known.length > 0 && (
        <View role="radiogroup" aria-label={t`Your child`} style={{ marginHorizontal: -space.l }}>
          <Ruled>
            {known.map((own) => (
              <RadioRow
                key={own.studentId ?? displayName(own)}
                title={displayName(own)}
                start={<ChildAvatar id={own.studentId ?? own.firstName} />}
                value={JSON.stringify(own) === JSON.stringify(child)}
                onChange={() => setPicked(own)}
              />
            ))}
            <RadioRow title={t`Another child`} icon="plus" value={adding} onChange={() => setPicked('another')} />
          </Ruled>
        </View>
      )}
      {adding && (
        <>
          <TextField label={t`Child's first name`} kind="name" autoComplete="off" {...form.text('firstName')} />
          <TextField
            label={t`Last initial`}
            kind="name"
            autoComplete="off"
            hint={t`Only the first letter is kept.`}
            {...form.text('lastInitial')}
          />
        </>
      )}
      <FormError form={form} />
      <Button label={t`Ask to join`} disabled={!adding && !child} busy={form.busy} onPress={form.submit} />
    </>
  );
}
