import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aJob, anEvent, anItem, aSkill, award, claim, signUp } from './classroom';
import { aClass } from './people';
import { useServer } from './server';

const server = useServer();

const step = fc.record({
  act: fc.constantFrom('award', 'award', 'undo', 'claim', 'unclaim', 'resize', 'signUp', 'signUp', 'withdraw'),
  who: fc.nat(3),
  amount: fc.integer({ min: 1, max: 5 }),
  negative: fc.boolean(),
});

test('whatever happens at once, totals are the sum of awards, and claims and sign-ups stay within their limits', {
  timeout: 300_000,
}, async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(step, { minLength: 3, maxLength: 8 }), { minLength: 3, maxLength: 5 }),
      async (rounds) => {
        const room = await aClass(server, { parents: 4 });
        const job = aJob(2);
        const [event, item] = [await anEvent(room, { jobs: [job] }), await anItem(room, 4)];
        const standing = new Map();
        const itemFor = async ({ api }) => (await api('GET /api/wishlist')).items[0];
        const slotFor = async ({ api }) =>
          (await api('GET /api/events/:eventId', { params: { eventId: event.id } })).slots[0];

        const acts = {
          award: async (parent, value) =>
            standing.set(await award(room, await aSkill(room, value), [parent.studentId]), { parent, value }),
          async undo() {
            const [awardId] = standing.keys();
            if (awardId) await room.teacher.api('DELETE /api/awards/:awardId', { params: { awardId } });
            standing.delete(awardId);
          },
          claim: (parent, value) => claim(parent, item.id, Math.abs(value)),
          unclaim: async (parent) =>
            Promise.all(
              (await itemFor(parent)).claims.map(({ id }) =>
                parent.api('DELETE /api/claims/:claimId', { params: { claimId: id } }),
              ),
            ),
          resize: (_parent, value) => anItem(room, Math.abs(value), item.id),
          signUp: (parent) => signUp(parent, job.id),
          withdraw: async (parent) =>
            Promise.all(
              (await slotFor(parent)).signups.map(({ id }) =>
                parent.api('DELETE /api/signups/:signupId', { params: { signupId: id } }),
              ),
            ),
        };

        for (const round of rounds) {
          const outcomes = await Promise.allSettled(
            round.map(({ act, who, amount, negative }) => acts[act](room.parents[who], negative ? -amount : amount)),
          );
          for (const { reason } of outcomes)
            expect([undefined, 'slot_full', 'item_fulfilled', 'invalid', 'not_found']).toContain(
              reason && (reason.code ?? reason),
            );

          const [{ qtyClaimed, qtyNeeded, claims }, slot] = [await itemFor(room.teacher), await slotFor(room.teacher)];
          expect(qtyClaimed).toBeLessThanOrEqual(qtyNeeded);
          expect(claims.reduce((sum, { qty }) => sum + qty, 0)).toBe(qtyClaimed);
          expect(slot.signups.length).toBeLessThanOrEqual(2);
          for (const parent of room.parents) {
            const { total } = await parent.api('GET /api/students/:studentId/points', {
              params: { studentId: parent.studentId },
            });
            expect(total).toBe(
              [...standing.values()].reduce((sum, given) => sum + (given.parent === parent ? given.value : 0), 0),
            );
          }
        }
      },
    ),
    { seed: 2027, numRuns: 12, endOnFailure: true },
  );
});
