import Bowser from 'bowser';

/** Enough for its owner to tell one device from another. Only known names come back, never the header's own text. */
export function deviceName(userAgent: string | undefined): string {
  const agent = userAgent?.slice(0, 500);
  if (!agent) return '';
  // The phone app's requests carry the name of each system's network library.
  if (agent.startsWith('okhttp')) return 'Android';
  if (agent.includes('CFNetwork')) return 'iOS';
  const { browser, os } = Bowser.parse(agent);
  const known = Object.values(Bowser.BROWSER_MAP).find((name) => name === browser.name);
  return [known, os.name].filter(Boolean).join(' · ');
}
