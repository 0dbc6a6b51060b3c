import type { NoteKind, NoteReason } from '@classroom/contract/attendance';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { IconName } from '@/ui/icons/Icon';

export const kindLooks: Record<NoteKind, { label: MessageDescriptor; icon: IconName }> = {
  absent: { label: msg`Absent`, icon: 'home-heart' },
  late: { label: msg`Late`, icon: 'clock-outline' },
  pickup: { label: msg`Early pickup`, icon: 'walk' },
};

export const reasonLabels: Record<NoteReason, MessageDescriptor> = {
  sick: msg`Illness`,
  appointment: msg`Appointment`,
  family: msg`Family matter`,
  transport: msg`Transportation`,
};
