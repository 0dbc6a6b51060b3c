import type { SkillKey } from '@classroom/contract/points';
import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

const starterSkills: Record<SkillKey, MessageDescriptor> = {
  helping: msg`Helping others`,
  on_task: msg`On task`,
  taking_part: msg`Taking part`,
  teamwork: msg`Teamwork`,
  kindness: msg`Being kind`,
  persistence: msg`Not giving up`,
  off_task: msg`Off task`,
};

/** A starter skill in the reader's language, and any other as its teacher wrote it. */
export function skillLabel(name: string, key: SkillKey | null): string {
  return key ? i18n._(starterSkills[key]) : name;
}
