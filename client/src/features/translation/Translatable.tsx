import { sameLanguage } from '@classroom/contract/languages';
import type { TextKind, Words } from '@classroom/contract/translation';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { inBackground, isRefusal } from '@/sync/failures';
import { useOfferedLanguages } from '@/sync/language';
import { refreshMe, useMe } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import { Icon, type IconName } from '@/ui/icons/Icon';
import { Spinner } from '@/ui/Spinner';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { radius, space, touchTarget } from '@/ui/theme/metrics';
import { toast, toastError } from '@/ui/toast';
import { setAlwaysTranslate } from './alwaysTranslate';

export interface Shown extends Words {
  translated: boolean;
  /** The button that switches between the two, with its label. Null if there is nothing to translate. */
  toggle: ReactNode;
  /** For a text shown without its toggle: that it is a machine's translation, or that none could be had. */
  note?: string;
}

type Props = {
  kind: TextKind;
  source: { id: string; lang: string; title?: string; text: string };
  /** The reader wrote it. */
  own?: boolean;
  /** An urgent alert: translated at once, with or without premium. */
  free?: boolean;
  /** The id of another text, whose button switches this one too. */
  follows?: string;
  children: (shown: Shown) => ReactNode;
};

/** Outside the rows, which a long list unmounts as it scrolls. Keyed by reader and text. */
const useChoices = create<Record<string, boolean>>(() => ({}));

type ChoiceProps = { label: string; icon?: IconName; busy?: boolean; onPress: () => void };

function Choice({ label, icon = 'translate', busy, onPress }: ChoiceProps) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      {busy ? <Spinner size={16} /> : <Icon name={icon} size={16} color="primary" />}
      <Text variant="label" color="primary" style={styles.note}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Offered beside a translation that took a tap, since few readers look through Settings. */
function Always() {
  const { t } = useLingui();
  const { premium, alwaysTranslate } = useMe();
  if (alwaysTranslate || !premium.active) return null;
  const turnOn = () =>
    setAlwaysTranslate(true).then(() => toast(t`Turned on. You can change this in Settings.`), toastError);
  return <Choice label={t`Always translate`} icon="message-text-fast-outline" onPress={turnOn} />;
}

function Toggle({ note, children, ...choice }: ChoiceProps & { note?: string; children?: ReactNode }) {
  return (
    <View style={styles.line}>
      {note && (
        <Text variant="caption" role="status" style={styles.note}>
          {note}
        </Text>
      )}
      <Choice {...choice} />
      {children}
    </View>
  );
}

function Unavailable({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useLingui();
  const note = t`Translation unavailable`;
  // The dictionary would only give the same answer again.
  const isFinal = useOfferedLanguages().hasEngine === false && isRefusal(error, 'translation_unavailable');
  if (!isFinal) return <Toggle note={note} label={t`Try again`} onPress={onRetry} />;
  return (
    <View style={[styles.line, { minHeight: touchTarget }]}>
      <Text variant="caption" role="status">
        {note}
      </Text>
    </View>
  );
}

/** Whether the reader has asked for a text in their own language, and may have it. */
export function useWantsTranslation(id: string, free = false): boolean {
  const me = useMe();
  return (
    useChoices((choices) => choices[`${me.id} ${id}`] ?? (me.alwaysTranslate || free)) && (free || me.premium.active)
  );
}

function useChoose(id: string, free = false): (translate: boolean) => () => void {
  const me = useMe();
  return (translate) => () => {
    // Kept through the paywall, so that a buyer comes back to the translation.
    useChoices.setState({ [`${me.id} ${id}`]: translate });
    if (!free && !me.premium.active) router.push('/premium');
  };
}

/** One button for a list of names, each of which `follows` this id. */
export function TranslateList({ id }: { id: string }) {
  const { t } = useLingui();
  const [wanted, choose] = [useWantsTranslation(id), useChoose(id)];
  return (
    <View style={[styles.line, { paddingHorizontal: space.l }]}>
      <Choice label={wanted ? t`Show original` : t`Show translation`} onPress={choose(!wanted)} />
    </View>
  );
}

function Foreign({ kind, source: { id, title = '', text }, free, follows = id, children }: Props) {
  const { t } = useLingui();
  const me = useMe();
  const wanted = useWantsTranslation(follows, free);
  const choose = useChoose(follows, free);
  const input = { params: { kind, sourceId: id }, query: { to: me.language } };
  const { data, error, refresh } = useQuery('GET /api/translations/:kind/:sourceId', wanted ? input : null);
  const lapsed = isRefusal(error, 'premium_required');
  // The device may hold the translation of words that have since been edited. A message never is.
  const outdated =
    kind !== 'message' && data !== undefined && (data.original.title !== title || data.original.text !== text);

  useEffect(() => {
    if (lapsed) inBackground(refreshMe());
    else if (outdated) inBackground(refresh());
  }, [lapsed, outdated, refresh]);

  const original = (toggle: ReactNode, note?: string) => children({ title, text, translated: false, toggle, note });

  if (!wanted || lapsed) return original(<Toggle label={t`Show translation`} onPress={choose(true)} />);
  if (data && !outdated) {
    const note = t`Machine translation`;
    const toggle = (
      <Toggle note={note} label={t`Show original`} onPress={choose(false)}>
        {!free && <Always />}
      </Toggle>
    );
    return children({ ...data.translated, translated: true, toggle, note });
  }
  if (error) return original(<Unavailable error={error} onRetry={refresh} />, t`Translation unavailable`);
  return original(<Toggle busy label={t`Translating…`} onPress={choose(false)} />);
}

/** Gives its children a text as written or as translated, whichever the reader has chosen. */
export function Translatable(props: Props) {
  const { role, language } = useMe();
  const { lang, title = '', text } = props.source;
  const hasWords = /\p{L}/u.test(title + text);
  if (hasWords && !props.own && role !== 'student' && !sameLanguage(lang, language))
    return <Foreign key={props.source.id} {...props} />;
  return props.children({ title, text, translated: false, toggle: null });
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.m },
  note: { flexShrink: 1 },
  button: {
    flexShrink: 1,
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius,
  },
});
