import type { Comment } from '@classroom/contract/stories';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatAgo } from '@/i18n/format';
import { api } from '@/sync/api';
import { refresh } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { LinkedText } from '@/ui/LinkedText';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { ReportOnDemand } from '../moderation/onDemand';
import { Translatable } from '../translation/Translatable';

export function CommentRow({ comment, onReply }: { comment: Comment; onReply: () => void }) {
  const { t } = useLingui();
  const [reporting, setReporting] = useState(false);
  const name = comment.authorName ?? t`A family`;

  async function remove() {
    if (!(await confirm({ title: t`Delete this comment?`, action: t`Delete`, danger: true }))) return;
    await api('DELETE /api/comments/:commentId', { params: { commentId: comment.id } });
    await refresh('GET /api/stories/:storyId/comments');
  }

  return (
    <View style={[styles.row, comment.replyToId !== null && styles.reply]}>
      <AdultAvatar name={name} size={32} />
      <View style={styles.words}>
        <Text variant="label">{name}</Text>
        <Text variant="caption">
          {[formatAgo(comment.createdAt), comment.private && t`Private`].filter(Boolean).join(' · ')}
        </Text>
        <Translatable kind="comment" source={comment} own={comment.mine}>
          {({ text, toggle }) => (
            <>
              <LinkedText>{text}</LinkedText>
              {toggle}
            </>
          )}
        </Translatable>
        {comment.can.reply && (
          <Button
            label={t`Reply`}
            aria-label={t`Reply to ${name}`}
            variant="text"
            compact
            onPress={onReply}
            style={styles.action}
          />
        )}
      </View>
      {!comment.mine && (
        <IconButton
          icon="flag-outline"
          color="onSurfaceVariant"
          label={t`Report the comment by ${name}`}
          onPress={() => setReporting(true)}
        />
      )}
      {reporting && <ReportOnDemand kind="comment" targetId={comment.id} onClose={() => setReporting(false)} />}
      {comment.can.delete && (
        <IconButton
          icon="delete-outline"
          color="onSurfaceVariant"
          label={t`Delete the comment by ${name}`}
          onPress={() => remove().catch(toastError)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.m, paddingVertical: space.m, paddingStart: space.l, paddingEnd: space.xs },
  reply: { paddingStart: 60 },
  words: { flex: 1 },
  action: { alignSelf: 'flex-start', marginStart: -space.m, marginBottom: -space.s },
});
