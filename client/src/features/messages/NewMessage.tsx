import { limits } from '@classroom/contract/limits';
import type { Contact } from '@classroom/contract/messages';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { newId } from '@/device/ids';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { useDraft } from '@/sync/useDraft';
import { usePagedQuery } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Composer } from '@/ui/Composer';
import { EmptyState } from '@/ui/EmptyState';
import { PagedList } from '@/ui/PagedList';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { SearchBar } from '@/ui/SearchBar';
import { Rule, Ruled } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { toast, toastError } from '@/ui/toast';
import { CheckboxRow, SwitchRow } from '@/ui/toggles';
import { useDebounced } from '@/ui/useDebounced';
import { PhraseButton } from '../translation/PhraseButton';
import { connectionOf } from './words';

type Recipients = { userIds: string[]; classIds: string[] };

const toggled = (ids: string[], id: string): string[] =>
  ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];

function openThread(userId: string): Promise<void> {
  return api('POST /api/threads', { body: { userId } }).then(({ id }) => router.replace(`/messages/${id}`), toastError);
}

function BroadcastBox({ to }: { to: Recipients }) {
  const { t } = useLingui();
  // The id belongs to the words, so that sending them again after a lost reply reaches nobody twice.
  const [draft, setDraft, clearDraft] = useDraft('broadcast', { id: '', text: '' });

  const write = (text: string) => setDraft({ id: newId(), text });

  async function send(body: string) {
    const { sent } = await api('POST /api/messages', { body: { id: draft.id, body, ...to } });
    clearDraft();
    toast(plural(sent, { one: 'Sent to # parent', other: 'Sent to # parents' }));
    router.replace('/messages');
  }

  return (
    <Composer
      label={t`Message`}
      value={draft.text}
      onChange={write}
      start={<PhraseButton text={draft.text} onChange={write} />}
      limit={limits.text}
      onSend={send}
      above={<Text variant="caption">{t`Each parent gets it privately, and only you see their answer.`}</Text>}
    />
  );
}

export function NewMessage() {
  const { t } = useLingui();
  const { role, classes } = useMe();
  const [typed, setTyped] = useState('');
  const [to, setTo] = useState<Recipients>();
  const search = useDebounced(typed);
  const contacts = usePagedQuery('GET /api/contacts', { query: { search } }, { keepPrevious: true });

  function row(contact: Contact) {
    const { id, name } = contact;
    const shown = { title: name, detail: connectionOf(contact, role === 'parent'), start: <AdultAvatar name={name} /> };
    if (!to) return <Row {...shown} onPress={() => openThread(id)} />;
    return (
      <CheckboxRow
        {...shown}
        value={to.userIds.includes(id)}
        onChange={() => setTo({ ...to, userIds: toggled(to.userIds, id) })}
      />
    );
  }

  const several = (
    <View>
      <Ruled>
        <SwitchRow
          icon="account-group-outline"
          title={t`Write to several families`}
          value={Boolean(to)}
          onChange={(on) => setTo(on ? { userIds: [], classIds: [] } : undefined)}
        />
        {to && classes.length > 2 && (
          <CheckboxRow
            icon="check-all"
            title={t`All my classes`}
            value={to.classIds.length === classes.length}
            onChange={(all) => setTo({ ...to, classIds: all ? classes.map(({ id }) => id) : [] })}
          />
        )}
        {to &&
          classes.map(({ id, name }) => (
            <CheckboxRow
              key={id}
              icon="school-outline"
              title={t`Everyone in ${name}`}
              value={to.classIds.includes(id)}
              onChange={() => setTo({ ...to, classIds: toggled(to.classIds, id) })}
            />
          ))}
      </Ruled>
      <Rule />
    </View>
  );

  return (
    <Screen
      title={t`New message`}
      back="/messages"
      layout="fill"
      toolbar={
        role !== 'parent' && <SearchBar label={t`Search by parent or child`} value={typed} onChange={setTyped} />
      }
      footer={to && <BroadcastBox to={to} />}
    >
      <PagedList
        query={contacts}
        row={row}
        rowHeight={70}
        extraData={to}
        header={role === 'teacher' ? several : undefined}
        empty={
          <EmptyState
            doodle="magnifier"
            title={search ? t`Nobody found` : t`Nobody to write to yet`}
            text={
              role === 'parent'
                ? t`You can write to a teacher once they have approved you.`
                : t`Parents appear here once they have joined a class.`
            }
          />
        }
      />
    </Screen>
  );
}
