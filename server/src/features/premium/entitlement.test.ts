import { expect, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { aClass, aPerson } from '../../testing/people';
import { grantPremium } from '../../testing/premium';
import { useServer } from '../../testing/server';

const server = useServer();
const premiumOf = async ({ api }) => (await api('GET /api/me')).premium;

test('a subscription holds until it expires', async () => {
  const parent = await aPerson(server);
  await grantPremium(server, parent, 30);
  expect(await premiumOf(parent)).toMatchObject({ active: true, source: 'own' });
  server.clock.advance(30 * DAY);
  expect(await premiumOf(parent)).toEqual({ active: false, source: null, until: null });
});

test('a sponsorship covers nobody, the staff or everyone, and only in its own district', async () => {
  const [{ districtId, teacher, parent }, elsewhere] = [await aClass(server), await aClass(server)];
  const admin = await aPerson(server, { role: 'district_admin', districtId });
  const coveredUnder = async (sponsorship) => {
    await admin.api('PUT /api/district/sponsorship', { body: { sponsorship } });
    return Promise.all(
      [admin, teacher, parent, elsewhere.parent].map(async (person) => (await premiumOf(person)).active),
    );
  };
  expect(await coveredUnder('everyone')).toEqual([true, true, true, false]);
  expect(await coveredUnder('staff')).toEqual([true, true, false, false]);
  expect(await coveredUnder('nobody')).toEqual([false, false, false, false]);
});
