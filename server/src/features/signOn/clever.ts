import { type } from 'arktype';
import { CleverApi, CleverError, CleverUser, rosterKeyOf, shaped } from '../../platform/clever';
import type { CleverConfig } from '../../platform/config/signOn';
import type { Provider } from './provider';

const Me = type({ id: 'string', district: 'string', authorized_by: 'string' });
const ROLES = [
  ['teacher', 'teacher'],
  ['contact', 'guardian'],
  ['student', 'student'],
] as const;

export function cleverProvider(config: CleverConfig): Provider {
  return {
    id: 'clever',
    name: 'Clever',

    async authorizationUrl({ state, redirectUri }) {
      const query = {
        response_type: 'code',
        client_id: config.clientId,
        redirect_uri: redirectUri,
        state,
        district_id: config.districtId,
      };
      return `${config.url}/oauth/authorize?${new URLSearchParams(query)}`;
    },

    async identify(answer, { redirectUri }) {
      const api = await CleverApi.forCode(config, answer.get('code') ?? '', redirectUri);
      const me = shaped(Me, await api.one('me'));
      // A school's own ids repeat in other districts, and a teacher can authorize an app that the district never did.
      if (me.district !== config.districtId || me.authorized_by !== 'district')
        throw new CleverError('another district');
      const user = shaped(CleverUser, await api.one(`users/${encodeURIComponent(me.id)}`));
      return {
        issuer: 'https://clever.com',
        subject: me.id,
        name: user.name?.first ?? '',
        // A student's address is nothing that we keep.
        email: (!user.roles.student && user.email) || undefined,
        emailVouched: false,
        rosterKeys: ROLES.flatMap(([role, kind]) => {
          const key = rosterKeyOf(user, role);
          return key ? [{ kind, key }] : [];
        }),
      };
    },
  };
}
