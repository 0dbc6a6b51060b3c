import type { AdultAccess } from '@classroom/contract/custody';
import type { Child, Person } from '@classroom/contract/fields';
import { displayName } from '@classroom/contract/studentNames';
import { t } from '@lingui/core/macro';
import { api } from '@/sync/api';
import { refresh, useQuery } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Dialog } from '@/ui/Dialog';
import { Loaded } from '@/ui/Loaded';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';
import { SwitchRow } from '@/ui/toggles';
import { roleName } from '../accounts/roleNames';

const namesOf = (children: Child[]): string => children.map(displayName).join(', ');

function classDetail({ children, archived }: AdultAccess['classes'][number]): string {
  const names = namesOf(children);
  const way = names ? t`Stories, photos and calendar, through ${names}` : t`Everything, as its teacher`;
  return archived ? `${way} · ${t`Past year`}` : way;
}

function Access({ adult }: { adult: AdultAccess }) {
  const { id: userId, positions, classes, points, threads, requests, barredFrom } = adult;
  const seesNothing = [positions, classes, threads, requests].every((list) => list.length === 0);

  async function setStopped(stopped: boolean) {
    await api('PUT /api/adults/:userId/writing', { params: { userId }, body: { stopped } });
    await refresh('GET /api/adults/:userId', 'GET /api/adults');
  }

  return (
    <Ruled>
      <Row bold start={<AdultAvatar name={adult.name} />} title={adult.name} detail={adult.identifier} />
      {barredFrom.length > 0 && <Row icon="cancel" danger title={t`Barred from`} detail={namesOf(barredFrom)} />}
      {seesNothing && <Row icon="eye-off-outline" title={t`Nothing at this school`} />}
      {positions.map(({ role, schoolName }) => (
        <Row key={role + schoolName} icon="badge-account-outline" title={roleName(role)} detail={schoolName} />
      ))}
      {classes.map((each) => (
        <Row key={each.id} icon="school-outline" title={each.name} detail={classDetail(each)} />
      ))}
      {points.length > 0 && <Row icon="star-outline" title={t`Points`} detail={namesOf(points)} />}
      {threads.map(({ id, name, open }) => (
        <Row
          key={id}
          icon="message-outline"
          title={t`Messages with ${name}`}
          detail={open ? undefined : t`Read only`}
        />
      ))}
      {requests.map(({ id, name }) => (
        <Row key={id} icon="clock-outline" title={name} detail={t`Waiting to join. Sees only the class name.`} />
      ))}
      {adult.can.stopWriting && (
        <SwitchRow
          icon="message-off-outline"
          title={t`Stop this account from writing`}
          detail={t`It can still read, but cannot send messages, comments or photos.`}
          value={adult.writingStopped}
          onChange={(stopped) => setStopped(stopped).catch(toastError)}
        />
      )}
    </Ruled>
  );
}

export function AdultDialog({ adult, onClose }: { adult: Pick<Person, 'id'>; onClose: () => void }) {
  const query = useQuery('GET /api/adults/:userId', { params: { userId: adult.id } }, { staleOn: ['roster'] });
  return (
    <Dialog title={t`What can this adult see?`} flush onClose={onClose}>
      <Loaded query={query}>{(access) => <Access adult={access} />}</Loaded>
    </Dialog>
  );
}
