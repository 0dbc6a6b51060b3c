import { type } from 'arktype';
import { defineEndpoints } from './endpoint';
import { Id, Person } from './fields';
import { Thread } from './messages';

export const officeEndpoints = defineEndpoints({
  'GET /api/offices': {
    summary: "The office of each school that a parent's children attend",
    reply: type({ items: type({ schoolId: Id, schoolName: 'string', thread: Thread.or('null') }).array() }),
  },
  'POST /api/offices/:schoolId/thread': {
    summary: "A parent's thread with a school's office, made if need be",
    reply: Thread,
  },
  'GET /api/threads/:threadId/assignees': {
    summary: 'Whom an office thread can be given to',
    reply: type({ items: Person.array() }),
  },
  'PUT /api/threads/:threadId/assignee': {
    summary: 'Give an office thread to someone, or to nobody. Refused unless `replacing` is still who has it',
    body: type({ assigneeId: Id.or('null'), replacing: Id.or('null') }),
    reply: Thread,
  },
  'PUT /api/threads/:threadId/done': {
    summary: 'Mark an office thread as done, or open it again. A newer message than `seq` keeps it open',
    body: type({ done: 'boolean', seq: '0 <= number.integer <= 2000000000' }),
    reply: Thread,
  },
});
