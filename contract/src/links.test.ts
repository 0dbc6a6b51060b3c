import { expect, test } from 'vitest';
import { channelOf } from './links';

test('an urgent alert has a channel apart from the stories that it is listed among', () => {
  const alert = { title: 'School is closed', body: '', data: { type: 'story', id: 'one' } } as const;
  expect([channelOf(alert), channelOf({ ...alert, urgent: true })]).toEqual(['stories', 'urgent']);
});
