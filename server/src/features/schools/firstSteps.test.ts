import { expect, test } from 'vitest';
import { DAY } from '../../platform/clock';
import { announce } from '../../testing/announcements';
import { aClass, aPerson, aSchool } from '../../testing/people';
import { aSheet, imported, rosterOf } from '../../testing/rosters';
import { useServer } from '../../testing/server';

const server = useServer();

test("a district's first steps follow what it has really done, and not what another has", async () => {
  await aClass(server);
  const { districtId, schoolId } = await aSchool(server);
  const admin = await aPerson(server, { role: 'district_admin', districtId });
  async function taken(): Promise<string[]> {
    const steps = await admin.api('GET /api/district/first-steps');
    return Object.keys(steps)
      .filter((step) => steps[step])
      .sort();
  }
  expect(await taken()).toEqual([]);

  await imported(server, admin, aSheet(2));
  expect(await taken()).toEqual(['students']);
  await admin.api('POST /api/staff/invitations', { body: { name: 'Kim Oh', role: 'principal', schoolId } });
  expect(await taken()).toEqual(['staff', 'students']);
  const params = { classId: (await rosterOf(admin, 'Owls')).id };
  await admin.api('POST /api/classes/:classId/invitations', { params, body: {} });
  await announce(admin, { schoolId });
  expect(await taken()).toEqual(['announcement', 'families', 'staff', 'students']);

  server.clock.advance(20 * DAY);
  expect(await taken()).not.toContain('staff');
});
