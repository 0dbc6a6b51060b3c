import { pastels } from '../theme/palettes';

/** Parts on a 64 by 64 canvas. Changing a list changes every child's creature. */
const bodies = [
  'M10 66V42a22 22 0 0 1 44 0v24z',
  'M12 66V33q0-13 13-13h14q13 0 13 13v33z',
  'M7 66q2-46 25-46t25 46z',
  'M16 66C0 44 12 21 32 21s32 23 16 45z',
] as const;
const crowns = [
  'M11 21a8 8 0 1 1 16 3l-10 7q-6-3-6-10zM53 21a8 8 0 1 0-16 3l10 7q6-3 6-10z',
  'M15 34V12l15 11zM49 34V12L34 23z',
  'M21 28C12 4 28-2 29 24zM43 28C52 4 36-2 35 24z',
  'M31 24V14a4 4 0 1 1 2 0v10z',
  'M21 26l2-12 6 7 3-11 3 11 6-7 2 12z',
  'M24 26l-4-10a3.5 3.5 0 1 1 2-1l4 10zM40 26l4-10a3.5 3.5 0 1 0-2-1l-4 10z',
] as const;
const eyes = [
  [
    { x: 24, r: 5.5 },
    { x: 40, r: 5.5 },
  ],
  [{ x: 32, r: 8 }],
  [
    { x: 24, r: 4.5 },
    { x: 38.5, r: 6.5 },
  ],
  [
    { x: 26, r: 6 },
    { x: 38, r: 6 },
  ],
] as const;
const mouths = ['M26 48q6 6 12 0', 'M26 48q6 10 12 0z', 'M25 48q3.5 5 7 0 3.5 5 7 0', 'M28 50q6 3 11-3'] as const;

/** Deals one item from each list in turn, the same for the same id on every device. */
export function dealerFor(id: string): <List extends readonly [unknown, ...unknown[]]>(items: List) => List[number] {
  // FNV-1a, then a shift that brings its better-mixed high bits down.
  let hash = 0x811c9dc5;
  for (let i = 0; i < id.length; i++) hash = Math.imul(hash ^ id.charCodeAt(i), 0x01000193);
  let rest = (hash ^ (hash >>> 15)) >>> 0;
  return (items) => {
    const item = items[rest % items.length] ?? items[0];
    rest = Math.floor(rest / items.length);
    return item;
  };
}

export function creatureFor(id: string) {
  const deal = dealerFor(id);
  return { pastel: deal(pastels), body: deal(bodies), crown: deal(crowns), eyes: deal(eyes), mouth: deal(mouths) };
}
