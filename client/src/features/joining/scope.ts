import type { Me } from '@classroom/contract/accounts';
import { t } from '@lingui/core/macro';
import { useMe } from '@/sync/session';
import { useDraft } from '@/sync/useDraft';

/** More choices than this are picked from a list: as chips they would fill the screen. */
export const MOST_CHIPS = 6;

export interface Scope {
  key: string;
  label: string;
  /** For a query. Empty means everything. */
  filter: { classId?: string; studentId?: string };
}

/** Each child once, in the order that every screen lists them. */
export function childrenIn(classes: Me['classes']) {
  const byId = new Map(classes.flatMap((each) => each.children).map((child) => [child.id, child]));
  return [...byId.values()].sort((one, other) => one.firstName.localeCompare(other.firstName));
}

/** Children for a parent of several, and otherwise classes. */
function choicesOf({ classes, role }: Me): Scope[] {
  const children = childrenIn(classes);
  if (role === 'parent' && children.length > 1)
    return children.map(({ id, firstName }) => ({ key: id, label: firstName, filter: { studentId: id } }));
  return classes.length > 1 ? classes.map(({ id, name }) => ({ key: id, label: name, filter: { classId: id } })) : [];
}

/**
 * What the switcher offers and has chosen. The choice is kept on the device, and lapses with the access behind it.
 * `oneOnly` is for a screen that cannot show all at once.
 */
export function useScope({ oneOnly = false } = {}): {
  choices: Scope[];
  current: Scope;
  choose: (key: string) => void;
} {
  const me = useMe();
  const [key, choose] = useDraft(`scope ${me.role}`);
  const all: Scope = { key: '', label: t`All`, filter: {} };
  const narrower = choicesOf(me);
  const past = me.pastClasses.map(({ id, name }) => ({ key: id, label: t`${name} (past)`, filter: { classId: id } }));
  const choices = oneOnly || narrower.length + past.length === 0 ? narrower : [all, ...narrower, ...past];
  return { choices, current: choices.find((scope) => scope.key === key) ?? choices[0] ?? all, choose };
}
