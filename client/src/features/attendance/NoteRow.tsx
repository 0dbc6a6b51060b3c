import type { AttendanceNote } from '@classroom/contract/attendance';
import { displayName } from '@classroom/contract/studentNames';
import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';
import { formatDateTime, formatPlainDay, formatTimeOfDay } from '@/i18n/format';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { refresh } from '@/sync/useQuery';
import { ChildAvatar } from '@/ui/Avatar';
import { Tag } from '@/ui/Badge';
import { IconButton } from '@/ui/Button';
import { confirm } from '@/ui/confirm';
import { Row, RowButton } from '@/ui/Row';
import { toastError } from '@/ui/toast';
import { confirmNotes } from './confirming';
import { kindLooks, reasonLabels } from './words';

export function NoteRow({ note }: { note: AttendanceNote }) {
  const { t } = useLingui();
  const me = useMe();
  const { id, child, kind, time, reason, pickupBy, authorName, confirmedBy, withdrawn, can } = note;
  const params = { noteId: id };
  const name = displayName(child);
  const what = [
    ...(can.withdraw ? [formatPlainDay(note.day), t(kindLooks[kind].label)] : []),
    time && formatTimeOfDay(time),
  ];
  const why = [reason && t(reasonLabels[reason]), pickupBy && t`Picked up by ${pickupBy}`];
  const from = can.withdraw
    ? [confirmedBy ? t`Confirmed by the office` : t`Waiting for the office`]
    : [...note.classNames, authorName];
  // Staff read it under a heading that names its kind.
  const lines = can.withdraw
    ? [what, why, from]
    : [
        [...what, ...why],
        [...from, formatDateTime(note.createdAt)],
      ];

  async function withdraw() {
    if (
      !(await confirm({
        title: t`Withdraw this note?`,
        action: t`Withdraw`,
        danger: true,
      }))
    )
      return;
    await api('DELETE /api/attendance-notes/:noteId', { params });
    await refresh('GET /api/attendance-notes');
  }

  const status = withdrawn ? (
    <Tag label={t({ message: 'Withdrawn', context: 'a note' })} tone="error" />
  ) : (
    confirmedBy && <Tag label={t`Confirmed`} tone="good" />
  );
  return (
    <View role="group" aria-label={name}>
      <Row
        start={<ChildAvatar id={child.id} size={40} />}
        title={name}
        bold
        detail={lines
          .map((parts) => parts.filter(Boolean).join(' · '))
          .filter(Boolean)
          .join('\n')}
        end={can.withdraw ? null : status}
        actions={
          can.confirm ? (
            <RowButton label={t`Confirm`} variant="tonal" onPress={() => confirmNotes([note], me.name)} />
          ) : (
            can.withdraw && (
              <IconButton
                icon="delete-outline"
                label={t`Withdraw the note for ${name}`}
                onPress={() => withdraw().catch(toastError)}
              />
            )
          )
        }
      />
    </View>
  );
}
