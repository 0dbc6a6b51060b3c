import type { Thread } from '@classroom/contract/messages';
import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { formatAgo } from '@/i18n/format';
import { personName } from '@/i18n/personName';
import { useMe } from '@/sync/session';
import { AdultAvatar } from '@/ui/Avatar';
import { Badge, Tag } from '@/ui/Badge';
import { Icon } from '@/ui/icons/Icon';
import { Inline } from '@/ui/layout';
import { Text, UserText } from '@/ui/Text';
import { type Action, Touchable } from '@/ui/Touchable';
import { space } from '@/ui/theme/metrics';
import { useColors } from '@/ui/theme/theme';
import { Translatable } from '../translation/Translatable';
import { connectionOf, isWithOffice } from './words';

export function OfficeAvatar({ size = 44 }: { size?: number }) {
  return (
    <View style={[styles.office, { width: size, height: size, backgroundColor: useColors().yellow }]}>
      <Icon name="office-building-outline" color="onYellow" />
    </View>
  );
}

function previewOf({ last, desk }: Thread, words: string): string {
  if (!last) return '';
  if (last.unsent) return t`Message unsent`;
  const text = words.replace(/\s+/g, ' ') || t`Photo`;
  if (last.mine) return t`You: ${text}`;
  return desk && !last.fromFamily ? `${last.senderName}: ${text}` : text;
}

type Props = Action & {
  thread: Thread | null /** Makes this a parent's pinned entry for that school. */;
  schoolName?: string;
  current?: boolean;
};

export function ThreadRow({ thread, schoolName, current, ...action }: Props) {
  const colors = useColors();
  const isParent = useMe().role === 'parent';
  const person = thread && !isWithOffice(thread) ? thread.other : undefined;
  const { unread = 0, last, desk } = thread ?? {};
  return (
    <Touchable
      current={current}
      style={[styles.row, { backgroundColor: current ? colors.primaryContainer : colors.surface }]}
      {...action}
    >
      {person ? <AdultAvatar name={person.name} size={44} /> : <OfficeAvatar />}
      <View style={styles.fill}>
        <Inline>
          <Text variant="strong" numberOfLines={1} style={styles.fill}>
            {person ? personName(person.name) : t`School office`}
          </Text>
          {last && <Text variant="caption">{formatAgo(last.sentAt)}</Text>}
        </Inline>
        <Text variant="caption" numberOfLines={1}>
          {person ? connectionOf(person, isParent) : (schoolName ?? thread?.other.name)}
        </Text>
        {thread?.last && (
          <Inline>
            <Translatable kind="message" source={{ ...thread.last, text: thread.last.preview }} own={thread.last.mine}>
              {({ text, translated }) => (
                <>
                  {translated && (
                    <View role="img" aria-label={t`Machine translation`}>
                      <Icon name="translate" size={16} />
                    </View>
                  )}
                  <UserText variant={unread > 0 ? 'label' : 'detail'} numberOfLines={1} style={styles.fill}>
                    {previewOf(thread, text)}
                  </UserText>
                </>
              )}
            </Translatable>
            {unread > 0 && (
              <View role="img" aria-label={plural(unread, { one: '# unread', other: '# unread' })}>
                <Badge count={unread} />
              </View>
            )}
          </Inline>
        )}
        {desk?.assignee && (
          <Inline style={styles.tag}>
            <Tag label={desk.assignee.name} tone="good" />
          </Inline>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  fill: { flex: 1 },
  tag: { marginTop: space.xs },
  office: { borderRadius: 999, alignItems: 'center', justifyContent: 'center' },
});
