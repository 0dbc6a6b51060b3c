import { phraseGroups } from '@classroom/contract/phrases/book';
import type { Phrase, PhraseTopic } from '@classroom/contract/phrases/phrase';
import { slotsOf, writeSentence } from '@classroom/contract/phrases/sentence';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { interfaceLanguage } from '@/i18n/languages';
import { useMe } from '@/sync/session';
import { Chip } from '@/ui/Chip';
import { Dialog } from '@/ui/Dialog';
import { Column, Inline } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { matchesSearch } from '@/ui/search';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { BlanksDialog } from './BlanksDialog';

export type PhraseDialogProps = { onPick: (sentence: string) => void; onClose: () => void };

const topicNames: Record<PhraseTopic, MessageDescriptor> = {
  courtesy: msg`Everyday`,
  attendance: msg`Attendance`,
  pickup: msg`Pick-up`,
  health: msg`Health`,
  events: msg`Events`,
  learning: msg`Learning`,
  supplies: msg`Things to bring`,
};

export function PhraseDialog({ onPick, onClose }: PhraseDialogProps) {
  const { t, i18n } = useLingui();
  const language = interfaceLanguage(i18n.locale);
  const otherSide = useMe().role === 'parent' ? 'staff' : 'family';
  const [topic, setTopic] = useState<PhraseTopic>('courtesy');
  const [search, setSearch] = useState('');
  const [withBlanks, setWithBlanks] = useState<Phrase>();
  const found = phraseGroups
    .filter((group) => group.from !== otherSide && (search !== '' || group.topic === topic))
    .flatMap((group) => group.phrases.map((phrase) => ({ phrase, sentence: writeSentence(phrase, {}, language) })))
    .filter(({ sentence }) => matchesSearch(search, sentence));

  if (withBlanks)
    return <BlanksDialog phrase={withBlanks} {...{ language, onPick }} onClose={() => setWithBlanks(undefined)} />;
  return (
    <Dialog title={t`Common phrases`} onClose={onClose} flush tall>
      <Column padded gap="m" style={{ paddingTop: 0 }}>
        <Text variant="detail">{t`These can always be translated into English, Spanish, Chinese, Vietnamese and Arabic.`}</Text>
        <TextField
          kind="search"
          label={t`Search`}
          placeholder={t`Search`}
          hideLabel
          value={search}
          onChange={setSearch}
        />
        {search === '' && (
          <Inline wrap gap="xs" role="radiogroup" aria-label={t`Topic`}>
            {(Object.keys(topicNames) as PhraseTopic[]).map((each) => (
              <Chip
                key={each}
                role="radio"
                label={t(topicNames[each])}
                selected={each === topic}
                onPress={() => setTopic(each)}
              />
            ))}
          </Inline>
        )}
        {found.length === 0 && <Text variant="detail" centered role="status">{t`Nothing matches that search.`}</Text>}
      </Column>
      <Ruled>
        {found.map(({ phrase, sentence }) => (
          <Row
            key={sentence}
            title={sentence}
            onPress={() => (slotsOf(phrase).length > 0 ? setWithBlanks(phrase) : onPick(sentence))}
          />
        ))}
      </Ruled>
    </Dialog>
  );
}
