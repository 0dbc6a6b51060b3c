import { useLingui } from '@lingui/react/macro';
import { useSession } from '@/sync/session';
import { useQuery } from '@/sync/useQuery';
import type { IconName } from '@/ui/icons/Icon';
import { Column } from '@/ui/layout';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

type Point = [icon: IconName, title: string, detail: string];

function Points({ title, points }: { title: string; points: Point[] }) {
  return (
    <Section title={title}>
      {points.map(([icon, name, detail]) => (
        <Row key={name} icon={icon} title={name} detail={detail} />
      ))}
    </Section>
  );
}

/** Open to anyone, so that a family can read it before making an account. */
export function PrivacyScreen() {
  const { t } = useLingui();
  const { me } = useSession();
  const district = useQuery('GET /api/server').data?.districtName;
  return (
    <Screen title={t`How your data is used`} subtitle={district ?? undefined} back={me ? '/settings' : '/welcome'}>
      <Column padded gap="s">
        <Text variant="title" level={2}>{t`No ads. No tracking. Nothing is sold.`}</Text>
        <Text>{t`Your school district runs this app, and uses your data only to connect your family with the school.`}</Text>
      </Column>
      <Points
        title={t`What is kept`}
        points={[
          [
            'account-circle-outline',
            t`About you`,
            t`Your name, email or username, language and devices, and what you write, send and sign up for.`,
          ],
          [
            'account-school-outline',
            t`About a child`,
            t`First name, last initial, grade, the school's id, classes, guardians and points. No birthday and no address.`,
          ],
          ['image-outline', t`In photos`, t`Only the picture. Where it was taken is removed.`],
        ]}
      />
      <Points
        title={t`Who sees it`}
        points={[
          [
            'school-outline',
            t`Stories`,
            t`The class's teachers, its students, and the families that a teacher has approved.`,
          ],
          [
            'message-outline',
            t`Messages`,
            t`You and the teacher, or you and the office. A principal or the district can export them, even unsent ones, and that is logged.`,
          ],
          ['account-group-outline', t`Other families`, t`They never see your name, or your child's points.`],
          [
            'link-variant',
            t`Outside services`,
            t`Only those that your district or you turn on, such as translation, email or notifications. Each gets only what it needs.`,
          ],
        ]}
      />
      <Points
        title={t`Your choices`}
        points={[
          [
            'download-outline',
            t`Get a copy`,
            t`Download your own data in Settings. Ask the school for your child's record, or to correct it.`,
          ],
          [
            'delete-outline',
            t`Delete account`,
            t`Your messages, comments and photos go within 7 days, unless the district has placed a records hold.`,
          ],
          [
            'clock-outline',
            t`Past school years`,
            t`Your district decides how long they are kept. The school office can tell you.`,
          ],
        ]}
      />
    </Screen>
  );
}
