import { format } from 'node:util';
import { router } from 'expo-router';
import { act } from 'expo-router/testing-library';
import { demoLogin, openApp, screen } from './support/app';
import { demoApi } from './support/school';

/** Each main screen, with words that show only once its content has come. */
async function screensOf(kind: string): Promise<[string, string | RegExp][]> {
  const api = await demoApi(kind);
  const story = (await api('GET /api/stories')).items.find(({ text }) => text);
  const [room] = (await api('GET /api/me')).classes;
  const shared: [string, string | RegExp][] = [
    ['/', story.text],
    [`/stories/${story.id}`, story.text],
    ['/messages', kind === 'teacher' ? /Daniel Reyes/ : /Maya Okafor/],
    ['/calendar', /Calendar/],
    ['/points', /Points|points/],
    ['/signups', /Garden morning/],
    ['/signups/wishlist', /Used picture books/],
    ['/albums', /Art week/],
    ['/notifications', /Notifications/],
    ['/notifications/settings', /Messages/],
    ['/more', /Albums/],
    ['/settings', `${kind}@demo.example`],
  ];
  if (kind === 'parent') return [...shared, ['/premium', /Premium/]];
  return [
    ...shared,
    ['/stories/new', 'Gallery'],
    ['/calendar/new', /New event/],
    ['/classes', /Room 12/],
    [`/classes/${room.id}`, /Daniel Reyes/],
    [`/classes/${room.id}/invite`, /code/i],
  ];
}

/** A phone refuses text outside <Text>. The test renderer takes it, so the tree is searched. */
function strayText(node, parent = ''): string[] {
  if (Array.isArray(node)) return node.flatMap((child) => strayText(child, parent));
  if (typeof node === 'string') return /Text|TSpan/.test(parent) ? [] : [`"${node}" in ${parent}`];
  return node ? strayText(node.children ?? [], node.type) : [];
}

test.each(['teacher', 'parent'])('every main screen renders for a %s', async (kind) => {
  const errors = jest.spyOn(console, 'error');
  await openApp('/', demoLogin(kind));
  await screen.findByRole('link', { name: 'Home' });
  for (const [path, words] of await screensOf(kind)) {
    await act(async () => router.replace(path));
    await screen.findAllByText(words);
    expect(screen).toHavePathname(path);
    expect({ path, stray: strayText(screen.toJSON()) }).toEqual({ path, stray: [] });
    expect({ path, errors: errors.mock.calls.map((call) => format(...call)) }).toEqual({ path, errors: [] });
  }
});
