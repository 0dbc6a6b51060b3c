import type { CalendarEvent, Rsvp } from '@classroom/contract/calendar';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { AdultAvatar } from '@/ui/Avatar';
import { Tag } from '@/ui/Badge';
import { confirm } from '@/ui/confirm';
import { LinkedText } from '@/ui/LinkedText';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Menu } from '@/ui/Menu';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Segmented } from '@/ui/Segmented';
import { Section, Sheet } from '@/ui/Sheet';
import { Stepper } from '@/ui/Stepper';
import { UserText } from '@/ui/Text';
import { space, useIsWide } from '@/ui/theme/metrics';
import { toastError } from '@/ui/toast';
import { Translatable } from '../translation/Translatable';
import { AudienceRow } from './AudienceRow';
import { Slots } from './Slots';
import { answerLabel, describeReminder, describeWhen } from './words';

type Props = { event: CalendarEvent; onChange: (event: CalendarEvent) => void };

function Answers({ event, onChange }: Props) {
  const { t } = useLingui();
  const [sending, setSending] = useState<Rsvp>();
  const inTurn = useRef<Promise<unknown>>(Promise.resolve());
  const rsvp = sending ?? event.rsvp;
  const { yes, no, maybe, guests } = event.counts;

  /** Quick taps go one after another, so that the last one stands. */
  function answer(body: Rsvp) {
    setSending(body);
    inTurn.current = inTurn.current
      .then(() => api('PUT /api/events/:eventId/rsvp', { params: { eventId: event.id }, body }))
      .then(onChange, toastError)
      .finally(() => setSending((latest) => (latest === body ? undefined : latest)));
  }

  return (
    <Section title={event.can.answer ? t`Can you come?` : t`Answers`}>
      {event.can.answer && (
        <Column padded>
          <Segmented<Rsvp['answer'] | ''>
            label={t`Can you come?`}
            options={(['yes', 'maybe', 'no'] as const).map((value) => ({ value, label: answerLabel(value) }))}
            value={rsvp?.answer ?? ''}
            onChange={(chosen) => chosen && answer({ answer: chosen, guests: rsvp?.guests ?? 0 })}
          />
          {rsvp && rsvp.answer !== 'no' && (
            <Stepper
              label={t`Guests coming with you`}
              min={0}
              max={20}
              value={rsvp.guests}
              onChange={(count) => answer({ ...rsvp, guests: count })}
            />
          )}
        </Column>
      )}
      <Row
        icon="account-group-outline"
        title={t`${yes} yes · ${maybe} maybe · ${no} no`}
        detail={guests > 0 ? plural(guests, { one: 'And # guest', other: 'And # guests' }) : undefined}
      />
      {event.answers.map((each) => (
        <Row
          key={each.id}
          start={<AdultAvatar name={each.name} />}
          title={each.name}
          detail={each.guests > 0 ? plural(each.guests, { one: 'With # guest', other: 'With # guests' }) : undefined}
          end={<Tag label={answerLabel(each.answer)} tone={each.answer === 'yes' ? 'good' : 'neutral'} />}
        />
      ))}
    </Section>
  );
}

/** About what a small phone's top bar holds. */
const TITLE_FITS = 36;

/** The top bar keeps the title as written and may cut it short, so a translated or long one is given here. */
function Notes({ event }: Pick<Props, 'event'>) {
  const isCut = !useIsWide() && event.title.length > TITLE_FITS;
  return (
    <Translatable kind="event" source={{ ...event, text: event.notes }}>
      {({ title, text, toggle }) =>
        (text !== '' || toggle || isCut) && (
          <Sheet padded style={[{ gap: space.xs }, toggle !== null && { paddingBottom: space.xs }]}>
            {(toggle || isCut) && <UserText variant="strong">{title}</UserText>}
            {text !== '' && <LinkedText>{text}</LinkedText>}
            {toggle}
          </Sheet>
        )
      }
    </Translatable>
  );
}

function Details({ event, onChange }: Props) {
  const { t } = useLingui();
  const { hours, location, reminderMinutes, timeZone } = event;
  const elsewhere =
    hours &&
    new Date(event.startsAt).toLocaleString('en', { timeZone }) !== new Date(event.startsAt).toLocaleString('en');
  const reminder = reminderMinutes !== null && (
    <Row
      icon="bell-outline"
      title={describeReminder(reminderMinutes, !hours)}
      detail={t`A reminder goes to those who are coming, or might.`}
    />
  );
  return (
    <>
      {event.cancelled && <Note tone="error" icon="alert-circle-outline" title={t`This event is cancelled`} />}
      <Notes event={event} />
      <Section>
        <Row
          icon="clock-outline"
          bold
          title={describeWhen(event)}
          detail={elsewhere ? t`In the school's time zone (${timeZone})` : undefined}
        />
        {location !== '' && <Row icon="map-marker-outline" title={location} />}
        <AudienceRow event={event} />
        {!event.can.answer && reminder}
      </Section>
      {event.type === 'volunteer' && <Slots {...{ event, onChange }} />}
      {!event.slotMinutes && <Answers {...{ event, onChange }} />}
      {event.type !== 'volunteer' && <Slots {...{ event, onChange }} />}
      {/* Last for a family, or it would push their answer off a small phone. */}
      {event.can.answer && reminder && <Section>{reminder}</Section>}
    </>
  );
}

export function EventScreen() {
  const { t } = useLingui();
  const params = { eventId: useLocalSearchParams<{ id: string }>().id };
  const query = useQuery('GET /api/events/:eventId', { params }, { staleOn: ['calendar', 'volunteer_slot'] });

  async function cancel() {
    const question = {
      title: t`Cancel this event?`,
      message: t`Everyone who answered or signed up is told.`,
      action: t`Cancel event`,
      danger: true,
    };
    if (await confirm(question)) query.set(await api('POST /api/events/:eventId/cancel', { params }));
  }

  const menu = (
    <Menu
      label={t`Event options`}
      items={[
        { label: t`Edit`, icon: 'pencil-outline', onPress: () => router.push(`/calendar/${params.eventId}/edit`) },
        { label: t`Cancel event`, icon: 'delete-outline', danger: true, onPress: () => cancel().catch(toastError) },
      ]}
    />
  );
  return (
    <Screen title={query.data?.title ?? t`Event`} back="/calendar" actions={query.data?.can.edit && menu}>
      <Loaded query={query}>{(event) => <Details event={event} onChange={query.set} />}</Loaded>
    </Screen>
  );
}
