import { type } from 'arktype';
import { NewAccount, Session } from './accounts';
import { defineEndpoints } from './endpoint';
import { Id, LinkToken, Name, TimeZone } from './fields';
import { Sponsorship } from './premium';

export const setupEndpoints = defineEndpoints({
  'POST /api/setup/preview': {
    summary: 'Whether a set-up link still works',
    public: true,
    body: type({ token: LinkToken }),
    /** Phones cannot list time zones themselves. */
    reply: type({ timeZones: 'string[]', engineHost: 'string | null' }),
  },
  'POST /api/setup': {
    summary: 'Create the first admin, the district and its first school',
    public: true,
    body: NewAccount.merge({
      token: LinkToken,
      /** The school's name, unless given. */
      'districtName?': Name,
      schoolName: Name,
      timeZone: TimeZone,
      /** Everyone, unless given. */
      'sponsorship?': Sponsorship,
      /** Given by an admin who also teaches. */
      'className?': Name,
    }),
    reply: Session.merge({ classId: Id.or('null') }),
  },
});
