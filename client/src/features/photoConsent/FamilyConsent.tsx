import { useLingui } from '@lingui/react/macro';
import { useMe } from '@/sync/session';
import { Section } from '@/ui/Sheet';
import { ConsentSwitch } from './ConsentSwitch';

/** A switch for each of a parent's children. */
export function FamilyConsent() {
  const { t } = useLingui();
  const { role, classes } = useMe();
  const children = new Map(classes.flatMap((each) => each.children).map(({ id, firstName }) => [id, firstName]));
  if (role !== 'parent' || children.size === 0) return null;
  return (
    <Section
      title={t`Photo consent`}
      hint={t`If any guardian or the office says no, teachers are told to keep the child out of photos. To have a photo taken down, open it and report it.`}
    >
      {[...children].map(([id, child]) => (
        <ConsentSwitch key={id} studentId={id} title={t`${child} may appear in photos`} />
      ))}
    </Section>
  );
}
