import { expect, test } from 'vitest';
import { PASSWORD } from '../../testing/people';
import { refusalOf } from '../../testing/refusal';
import { useServer } from '../../testing/server';
import { issueSetupLink } from './setupLink';

const server = useServer();

test('only the latest set-up link works, once, and leaves a lone teacher with a class code', async () => {
  const newToken = async () => (await issueSetupLink(server.app)).split('/setup/')[1];
  const [stale, token] = [await newToken(), await newToken()];
  const form = {
    name: 'Pat',
    password: PASSWORD,
    districtName: 'Valley',
    schoolName: 'Oak',
    timeZone: 'america/denver',
    className: 'Room 1',
  };
  const setUp = (body) => server.anonymous('POST /api/setup', { body: { ...form, token, identifier: 'pat', ...body } });

  expect(await server.anonymous('GET /api/server')).toMatchObject({ needsSetup: true, demoAccounts: [] });
  expect(await refusalOf(setUp({ token: stale }))).toEqual({ error: 'link_invalid' });
  expect((await refusalOf(setUp({ timeZone: 'Mars/Olympus' }))).fields).toEqual({ timeZone: { problem: 'malformed' } });

  const attempts = await Promise.allSettled([setUp({}), setUp({ identifier: 'rival' })]);
  const done = attempts.filter(({ status }) => status === 'fulfilled');
  expect(done).toHaveLength(1);

  const api = server.as(done[0].value.token);
  expect(await api('GET /api/me')).toMatchObject({
    role: 'teacher',
    roles: ['teacher', 'district_admin'],
    classes: [{ name: 'Room 1', timeZone: 'America/Denver' }],
  });
  const { code } = await api('GET /api/classes/:classId', { params: { classId: done[0].value.classId } });
  expect(code).toMatchObject({
    active: true,
    phonesCanReach: false,
    joinLink: `${server.app.config.publicUrl}/join/${code.code}`,
  });
  expect(await server.anonymous('GET /api/server')).toMatchObject({ needsSetup: false, districtName: 'Valley' });
  expect(await issueSetupLink(server.app)).toBeUndefined();
});
