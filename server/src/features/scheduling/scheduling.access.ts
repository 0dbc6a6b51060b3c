import { randomUUID } from 'node:crypto';
import { after, DAY } from '../../platform/clock';
import { CLASS_ONLY, type Rows, staff } from '../../testing/accessTable';

const aRequest = ({ server, classId }) => ({
  params: { sendId: randomUUID() },
  body: { sendAt: after(server.clock.now(), DAY), story: { classIds: [classId], text: CLASS_ONLY, photos: [] } },
});

async function waiting(world) {
  const request = aRequest(world);
  await world.teacher.api('PUT /api/scheduled/:sendId', request);
  return { params: request.params };
}

export default {
  'GET /api/scheduled': { allowed: staff, input: (world) => waiting(world).then(() => ({})) },
  'PUT /api/scheduled/:sendId': { allowed: ['teacher'], input: aRequest },
  'POST /api/scheduled/:sendId/send': { allowed: ['teacher'], input: waiting },
  'DELETE /api/scheduled/:sendId': { allowed: ['teacher'], input: waiting },
} satisfies Rows;
