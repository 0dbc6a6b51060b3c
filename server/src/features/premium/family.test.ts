import { expect, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { aClass, aPerson } from '../../testing/people';
import { grantPremium } from '../../testing/premium';
import { useServer } from '../../testing/server';

const server = useServer();
const sourceOf = async ({ api }) => (await api('GET /api/me')).premium.source;
const invite = async ({ api }) => (await api('POST /api/family/invitations')).url.split('/').at(-1);
const accept = ({ api }, token) =>
  api('POST /api/family/invitations/accept', { body: { token } }).then(
    () => 'accepted',
    (error) => error.code,
  );

async function anOwner(days = 365, owner = undefined) {
  owner ??= await aPerson(server);
  await grantPremium(server, owner, days, 'family_annual');
  return owner;
}

test('a member holds premium, and no child data, from accepting until being removed', async () => {
  const owner = await anOwner(365, (await aClass(server)).parent);
  const member = await aPerson(server);
  const token = await invite(owner);
  expect(await member.api('POST /api/family/invitations/preview', { body: { token } })).toEqual({
    ownerName: owner.name,
  });
  expect([await sourceOf(member), await accept(owner, token)]).toEqual([null, 'own_invitation']);
  expect([await accept(member, token), await accept(await aPerson(server), token)]).toEqual([
    'accepted',
    'link_invalid',
  ]);
  expect(await member.api('GET /api/me')).toMatchObject({ premium: { source: 'family' }, classes: [] });
  expect(await member.api('GET /api/me/subscription')).toMatchObject({
    familyOwnerName: owner.name,
    members: [],
    can: { invite: false },
  });
  expect((await owner.api('GET /api/me/subscription')).members).toEqual([{ id: member.id, name: member.name }]);

  await owner.api('DELETE /api/family/members/:userId', { params: { userId: member.id } });
  expect(await sourceOf(member)).toBeNull();
});

test('of seven who accept together, five get a place', async () => {
  const owner = await anOwner();
  const invited = [];
  for (let count = 0; count < 7; count++) invited.push([await aPerson(server), await invite(owner)]);
  const outcomes = await Promise.all(invited.map((pair) => accept(...pair)));
  expect(outcomes.sort()).toEqual([...Array(5).fill('accepted'), 'family_full', 'family_full']);
  await expect(invite(owner)).rejects.toMatchObject({ code: 'family_full', details: { limit: 5 } });
});

test('places and links end with the plan, and a lesser plan does not carry them', async () => {
  const owner = await anOwner(2);
  await grantPremium(server, owner, 30, 'monthly');
  const member = await aPerson(server);
  await accept(member, await invite(owner));
  const unused = await invite(owner);
  server.clock.advance(2 * DAY);
  expect([await sourceOf(owner), await sourceOf(member), await accept(member, unused)]).toEqual([
    'own',
    null,
    'link_invalid',
  ]);
});

test('an owner can void the links that are out', async () => {
  const owner = await anOwner();
  const token = await invite(owner);
  await owner.api('DELETE /api/family/invitations');
  expect(await accept(await aPerson(server), token)).toBe('link_invalid');
});
