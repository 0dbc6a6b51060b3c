import { useLingui } from '@lingui/react/macro';
import { useMe } from '@/sync/session';
import { EmptyState } from '@/ui/EmptyState';
import { Loaded } from '@/ui/Loaded';
import { Section } from '@/ui/Sheet';
import { EventRow } from '../calendar/EventRow';
import { useUpcoming } from '../calendar/useOccasions';
import { SignupsFrame } from './SignupsFrame';

export function VolunteerScreen() {
  const { t } = useLingui();
  const { can } = useMe();
  return (
    <SignupsFrame
      path="/signups"
      mainAction={
        can.post ? { label: t`Ask for volunteers`, icon: 'plus', href: '/calendar/new?type=volunteer' } : undefined
      }
    >
      <Loaded query={useUpcoming()}>
        {(items) => {
          const asking = items.filter(
            ({ event: { slots, type, cancelled } }) => (slots.length > 0 || type === 'volunteer') && !cancelled,
          );
          if (asking.length === 0)
            return (
              <EmptyState
                doodle="star"
                title={t`No sign-ups just now`}
                text={t`Events that need volunteers, and conference times, appear here.`}
              />
            );
          return (
            <Section>
              {asking.map((occasion) => (
                <EventRow key={occasion.key} occasion={occasion} />
              ))}
            </Section>
          );
        }}
      </Loaded>
    </SignupsFrame>
  );
}
