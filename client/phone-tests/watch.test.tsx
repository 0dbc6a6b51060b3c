import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { act } from 'expo-router/testing-library';
import { Platform } from 'react-native';
import { useNetwork } from '@/sync/network';
import { signIn, signOut } from '@/sync/session';
import { api, openApp, press, restartApp, screen, waitFor } from './support/app';
import { pairedWatch } from './support/nativeWatch';
import { aClass } from './support/school';

const HOUR = 3_600_000;

async function aRoom(teacher, schoolId, name) {
  const { id: classId } = await teacher('POST /api/classes', { body: { name, schoolId } });
  const params = { classId };
  const students = [
    { id: randomUUID(), firstName: 'Ana', lastInitial: 'R' },
    { id: randomUUID(), firstName: 'José', lastInitial: 'M' },
  ];
  await teacher('POST /api/classes/:classId/students', { params, body: { students } });
  for (const { id } of (await teacher('GET /api/classes/:classId/points', { params })).skills)
    await teacher('DELETE /api/classes/:classId/skills/:skillId', { params: { classId, skillId: id } });
  const skillId = randomUUID();
  await teacher('PUT /api/classes/:classId/skills/:skillId', {
    params: { classId, skillId },
    body: { name: 'Reading aloud', value: 2 },
  });
  return { classId, skillId, ana: students[0].id, jose: students[1].id };
}

/** A new teacher with the class that the fixtures describe, which comes first by name, and another. */
async function aTeacher() {
  const { teacher, teacherLogin: login } = await aClass();
  const [{ id: schoolId }] = (await teacher('GET /api/me')).schools;
  const room = await aRoom(teacher, schoolId, 'Art room');
  const other = await aRoom(teacher, schoolId, 'Science club');
  const ids = [(await teacher('GET /api/me')).id, room.classId, room.ana, room.jose, room.skillId, randomUUID()];

  /** A fixture, with this teacher's ids in place of its numbered ones. */
  const fixture = (name) =>
    JSON.parse(
      readFileSync(`targets/watch/Fixtures/${name}.json`, 'utf8').replace(/0{8}-[\d-]{26}(\d)/g, (_, n) => ids[n - 1]),
    );
  const expectOnWatch = (name) =>
    waitFor(() => expect(pairedWatch.state()).toEqual({ ...fixture(name), sentAt: expect.any(Number) }));
  const historyOf = async (studentId) =>
    (await teacher('GET /api/students/:studentId/points', { params: { studentId } })).items;
  const anAward = (changes = {}) => ({ ...fixture('award'), awardedAt: Date.now(), ...changes });
  return { login, teacher, room, other, anAward, expectOnWatch, historyOf };
}

const transfer = (award) => act(async () => pairedWatch.transferUserInfo({ json: JSON.stringify(award) }));
const acknowledged = ({ id }) => waitFor(() => expect(pairedWatch.state().received).toContain(id));
const outboxEmptied = () => waitFor(() => expect(screen.queryByText('From your watch')).toBeNull());

if (Platform.OS === 'ios') {
  test('an award queued in one class, and synced twice after a switch, counts once, there, at its own time', async () => {
    const { login, room, other, anAward, expectOnWatch, historyOf } = await aTeacher();
    await openApp('/points', login);
    await expectOnWatch('state.class');
    const award = anAward({ awardedAt: Date.now() - 3 * HOUR });

    await press('radio', 'Science club');
    await waitFor(() => expect(pairedWatch.state().room?.id).toBe(other.classId));
    await transfer(award);
    await transfer(award);
    await acknowledged(award);
    await outboxEmptied();

    const history = await historyOf(room.ana);
    expect(history).toMatchObject([{ id: award.id, className: 'Art room', value: 2, source: 'watch' }]);
    expect(Math.abs(Date.parse(history[0].createdAt) - award.awardedAt)).toBeLessThan(HOUR / 10);
    expect(await historyOf(other.ana)).toEqual([]);
    expect(pairedWatch.state().received).toEqual([award.id]);
  });

  test('an award that arrives before the app has started, or while the phone is offline, waits and then counts', async () => {
    const { login, room, anAward, historyOf } = await aTeacher();
    const [early, offline] = [anAward(), anAward({ id: randomUUID() })];
    await transfer(early);
    await openApp('/points', login);
    await screen.findByLabelText('Ana R., 2 points');
    await outboxEmptied();

    const network = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
    act(() => useNetwork.setState({ connected: false }));
    await transfer(offline);
    await acknowledged(offline);
    expect(screen.getByText('Ana R.: +2 Reading aloud')).toBeTruthy();
    expect(screen.getByText('Queued')).toBeTruthy();

    network.mockRestore();
    act(() => useNetwork.setState({ connected: true }));
    await screen.findByLabelText('Ana R., 4 points');
    expect(await historyOf(room.ana)).toHaveLength(2);
  });

  test('a refused award shows on the phone and the watch until it is discarded, and holds up no other', async () => {
    const { login, teacher, room, anAward, expectOnWatch, historyOf } = await aTeacher();
    await openApp('/points', login);
    await expectOnWatch('state.class');
    await teacher('DELETE /api/classes/:classId/students/:studentId', {
      params: { classId: room.classId, studentId: room.ana },
    });

    await transfer(anAward());
    await screen.findByText("An award from your watch wasn't counted.");
    expect(screen.getByText('The student, the skill or the class is no longer yours.')).toBeTruthy();
    await expectOnWatch('state.refused');

    const student = { id: room.jose, label: 'José M.' };
    await transfer(anAward({ id: randomUUID(), student }));
    await screen.findByLabelText('José M., 2 points');
    await press('button', 'Discard');
    await waitFor(() => expect(pairedWatch.state().refused).toEqual([]));

    // The discarded one again, and then one that is too old.
    await transfer(anAward());
    await transfer(anAward({ id: randomUUID(), student, awardedAt: Date.now() - 31 * 24 * HOUR }));
    await screen.findByText('It waited for more than 30 days.');
    expect(screen.getAllByText('Not counted')).toHaveLength(1);
    expect(await historyOf(room.jose)).toHaveLength(1);
  });

  test("another person's award and a garbled one are not taken, and signing out clears the watch", async () => {
    const { login, room, anAward, expectOnWatch, historyOf } = await aTeacher();
    pairedWatch.activated = false;
    await openApp('/points', login);
    await screen.findByLabelText('Ana R., 0 points');
    pairedWatch.activated = true;
    await expectOnWatch('state.class');

    await transfer(anAward({ id: randomUUID(), userId: randomUUID() }));
    await transfer(anAward({ id: randomUUID(), student: null }));
    await act(async () => pairedWatch.transferUserInfo({ json: '{' }));
    const own = anAward();
    await transfer(own);
    await acknowledged(own);
    await outboxEmptied();
    expect(pairedWatch.state().received).toEqual([own.id]);
    expect(await historyOf(room.ana)).toHaveLength(1);

    await act(signOut);
    await expectOnWatch('state.signedOut');
  });

  test('when the server ends the login, the watch loses the class and keeps its awards for the same teacher', async () => {
    const { login, teacher, room, anAward, expectOnWatch, historyOf } = await aTeacher();
    await openApp('/points', login);
    await expectOnWatch('state.class');
    const award = anAward();

    await teacher('PUT /api/me/password', { body: { currentPassword: login.password, newPassword: login.password } });
    await waitFor(() => expect(pairedWatch.state().room).toBeNull());
    expect(pairedWatch.state().userId).toBe(award.userId);
    pairedWatch.context = undefined;
    await restartApp('/points');
    await waitFor(() => expect(pairedWatch.state()).toMatchObject({ userId: award.userId, room: null }));

    await restartApp('/points', async () => void (await signIn(await api('POST /api/sessions', { body: login }))));
    await transfer(award);
    await screen.findByLabelText('Ana R., 2 points');
    expect(await historyOf(room.ana)).toMatchObject([{ id: award.id }]);
  });
} else {
  test('Android has no watch, and never speaks to the module', async () => {
    await openApp('/points', (await aTeacher()).login);
    await screen.findByLabelText('Ana R., 0 points');
    expect(pairedWatch.state()).toBeNull();
  });
}
