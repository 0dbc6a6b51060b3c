import type { Person } from '@classroom/contract/fields';
import type { Roster } from '@classroom/contract/joining';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { refresh, useQuery } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { IconButton } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Row } from '@/ui/Row';
import { Picker } from '@/ui/Select';
import { Section } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';

export function Teachers({ roster: { id: classId, teachers } }: { roster: Roster }) {
  const { t } = useLingui();
  const me = useMe();
  const [adding, setAdding] = useState(false);
  const colleagues = useQuery('GET /api/classes/:classId/colleagues', { params: { classId } }, { staleOn: ['roster'] })
    .data?.items;
  const addition = teachers.length > 0 ? t`Add a co-teacher` : t`Choose a teacher`;
  const reload = () => refresh('GET /api/classes/:classId');

  async function remove({ id: userId, name }: Person) {
    if (!(await confirm({ title: t`Take ${name} off this class?`, action: t`Remove`, danger: true }))) return;
    await api('DELETE /api/classes/:classId/teachers/:userId', { params: { classId, userId } });
    if (userId === me.id && me.role === 'teacher') router.replace('/classes');
    else await reload();
  }

  return (
    <>
      <Section
        title={t`Teachers`}
        hint={
          colleagues?.length === 0
            ? t`To add a co-teacher, have the principal invite them to the school first.`
            : undefined
        }
      >
        {teachers.map((teacher) => {
          const { name } = teacher;
          const removal = teachers.length > 1 && (
            <IconButton
              icon="close"
              label={t`Take ${name} off this class`}
              onPress={() => remove(teacher).catch(toastError)}
            />
          );
          return <Row key={teacher.id} start={<AdultAvatar name={name} />} title={name} actions={removal} />;
        })}
        {Boolean(colleagues?.length) && (
          <Row icon="account-plus-outline" title={addition} onPress={() => setAdding(true)} />
        )}
      </Section>
      <Picker
        title={addition}
        open={adding}
        onClose={() => setAdding(false)}
        options={(colleagues ?? []).map(({ id, name }) => ({ value: id, label: name }))}
        value={undefined}
        onChange={(userId) =>
          api('PUT /api/classes/:classId/teachers/:userId', { params: { classId, userId } }).then(reload, toastError)
        }
      />
    </>
  );
}
