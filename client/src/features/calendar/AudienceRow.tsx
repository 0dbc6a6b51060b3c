import type { CalendarEvent } from '@classroom/contract/calendar';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Icon } from '@/ui/icons/Icon';
import { Row } from '@/ui/Row';
import { MOST_NAMED, nameClasses } from '../joining/nameClasses';
import { eventLooks } from './words';

/** The kind of event and whom it is for. Many classes are counted, and named on a tap. */
export function AudienceRow({ event: { type, children, classes } }: { event: CalendarEvent }) {
  const { t } = useLingui();
  const [named, setNamed] = useState(false);
  const lines = [
    children.map(({ firstName }) => firstName).join(', '),
    ...(named ? classes.map(({ name }) => name) : [nameClasses(classes)]),
  ];
  return (
    <Row
      icon={eventLooks[type].icon}
      title={t(eventLooks[type].label)}
      detail={lines.filter(Boolean).join('\n')}
      {...(classes.length > MOST_NAMED && {
        'aria-expanded': named,
        end: !named && <Icon name="chevron-down" />,
        onPress: () => setNamed(!named),
      })}
    />
  );
}
