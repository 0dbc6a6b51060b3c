import type { CalendarEvent, Slot } from '@classroom/contract/calendar';
import type { Child } from '@classroom/contract/fields';
import { displayName } from '@classroom/contract/studentNames';
import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { View } from 'react-native';
import { print } from '@/device/print';
import { html } from '@/device/print/page';
import { formatHeading } from '@/i18n/format';
import { api } from '@/sync/api';
import { useMe } from '@/sync/session';
import { ChildAvatar } from '@/ui/Avatar';
import { Button, IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { confirm } from '@/ui/confirm';
import { Inline } from '@/ui/layout';
import { Row, RowButton } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme/metrics';
import { toast, toastError } from '@/ui/toast';
import { Translatable } from '../translation/Translatable';
import { describeHours, describeWhen, slotName } from './words';

type Props = { event: CalendarEvent; onChange: (event: CalendarEvent) => void };
type Signup = Slot['signups'][number];

const holderOf = ({ name, child }: Signup): string => (child ? `${name} (${displayName(child)})` : name);

/** With an empty line for each open place, to be filled in by hand. */
function printSheet(event: CalendarEvent): Promise<void> {
  const jobs = event.slots.map((slot) => {
    const places = Array.from({ length: slot.capacity }, (_, place) => {
      const signup = slot.signups[place];
      const holder = signup ? holderOf(signup) : place < slot.taken ? t`Taken` : '';
      const job = html`<th rowspan="${slot.capacity}" style="font-weight:normal;vertical-align:top">${slotName(slot)}</th>`;
      return html`<tr style="height:11mm">${place === 0 ? job : ''}<td>${holder}</td></tr>`;
    });
    return html`<tbody style="break-inside:avoid">${places}</tbody>`;
  });
  const where = [...event.classes.map(({ name }) => name), event.location].filter(Boolean).join(' · ');
  return print(
    event.title,
    html`<h1>${event.title}</h1><p>${describeWhen(event)}<br>${where}</p><table>
      <thead><tr><th style="width:48%">${event.slotMinutes ? t`Time` : t`Job`}</th><th>${t`Name`}</th></tr></thead>${jobs}</table>`,
  );
}

function SlotRow({
  event,
  onChange,
  slot,
  child,
  translated,
}: Props & { slot: Slot; child?: Child; translated?: boolean }) {
  const isParent = useMe().role === 'parent';
  const { taken, capacity, signups, time } = slot;
  const name = slotName(slot);
  const own = isParent ? signups[0] : undefined;

  async function signUp() {
    const clash = {
      title: t`This overlaps another conference of yours`,
      message: t`You can't be at both. Book it anyway?`,
      action: t`Book anyway`,
    };
    if (slot.clashes && !(await confirm(clash))) return;
    onChange(
      await api('PUT /api/slots/:slotId/signup', { params: { slotId: slot.id }, body: { studentId: child?.id } }),
    );
    toast(t`You're signed up`);
  }
  const giveUp = async ({ id }: Signup) =>
    onChange(await api('DELETE /api/signups/:signupId', { params: { signupId: id } }));

  async function remove(signup: Signup) {
    const holder = signup.name;
    if (
      await confirm({
        title: t`Free the place that ${holder} holds?`,
        message: t`They will be told.`,
        action: t`Free it`,
        danger: true,
      })
    )
      await giveUp(signup);
  }

  const count = time ? (taken > 0 ? t`Booked` : t`Free`) : t`${taken} of ${capacity} taken`;
  const mine = own && (own.child ? t`Your booking for ${own.child.firstName}` : t`You're signed up`);
  const action = own ? (
    <RowButton
      label={t({ message: 'Withdraw', context: 'oneself' })}
      aria-label={t`Withdraw from ${name}`}
      variant="text"
      compact
      onPress={() => giveUp(own).catch(toastError)}
    />
  ) : (
    <RowButton
      label={t`Sign up`}
      aria-label={t`Sign up for ${name}`}
      variant={taken < capacity ? 'tonal' : 'text'}
      compact
      onPress={() => signUp().catch(toastError)}
    />
  );
  return (
    <View>
      <Row
        title={time ? describeHours(time) : name}
        bold={Boolean(own)}
        current={Boolean(own)}
        detail={[translated && t`Machine translation`, mine || count, slot.clashes && t`Overlaps your other conference`]
          .filter(Boolean)
          .join('\n')}
        actions={event.can.answer && action}
      />
      {!isParent &&
        signups.map((signup) => {
          const holder = holderOf(signup);
          const removal = event.can.edit && (
            <IconButton
              icon="close"
              color="onSurfaceVariant"
              label={t`Free the place of ${holder}`}
              onPress={() => remove(signup).catch(toastError)}
            />
          );
          return <Row key={signup.id} icon="check" title={holder} actions={removal} />;
        })}
    </View>
  );
}

export function Slots({ event, onChange }: Props) {
  const teaches = useMe().role === 'teacher';
  const { slots, children, slotMinutes } = event;
  const [childId, setChildId] = useState<string>();
  const child = slotMinutes ? (children.find(({ id }) => id === childId) ?? children[0]) : undefined;
  if (slots.length === 0) return null;
  return (
    <Section
      title={slotMinutes ? t`Conference times` : t`Volunteers`}
      action={
        teaches && (
          <Button
            label={t`Print`}
            icon="printer-outline"
            variant="text"
            compact
            onPress={() => printSheet(event).catch(toastError)}
          />
        )
      }
      hint={child && t`One time for each child. Choosing another moves your booking.`}
    >
      {child && children.length > 1 && (
        <Inline wrap role="radiogroup" aria-label={t`Book for`} style={{ padding: space.m }}>
          {children.map(({ id, firstName }) => (
            <Chip
              key={id}
              role="radio"
              label={firstName}
              start={<ChildAvatar id={id} size={30} />}
              selected={id === child.id}
              onPress={() => setChildId(id)}
            />
          ))}
        </Inline>
      )}
      {slots.flatMap((slot, index) => [
        slot.time && slot.time.day !== slots[index - 1]?.time?.day && (
          <Text
            key={slot.time.day}
            variant="strong"
            level={3}
            style={{ paddingHorizontal: space.l, paddingVertical: space.m }}
          >
            {formatHeading(slot.time.day, 'day')}
          </Text>
        ),
        <Translatable
          key={slot.id}
          kind="job"
          source={{ id: slot.id, lang: event.lang, title: slot.label, text: '' }}
          follows={event.id}
        >
          {({ title: label, translated }) => (
            <SlotRow slot={{ ...slot, label }} {...{ event, onChange, child, translated }} />
          )}
        </Translatable>,
      ])}
    </Section>
  );
}
