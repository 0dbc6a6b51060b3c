import type { Option } from '@/ui/Select';

/** Zones by city, with the device's own first. The server may list that one under an older name. */
export function timeZoneOptions(known: readonly string[], own: string): Option<string>[] {
  return [...new Set([own, ...known])].map((zone) => {
    const parts = zone.replaceAll('_', ' ').split('/');
    return { value: zone, label: parts.at(-1) ?? zone, detail: parts.slice(0, -1).join(', ') };
  });
}
