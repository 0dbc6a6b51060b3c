import { useLingui } from '@lingui/react/macro';
import { RoleSwitcher } from '@/features/accounts/RoleSwitcher';
import { roleName } from '@/features/accounts/roleNames';
import { useMe } from '@/sync/session';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { EmailRow } from '../email/EmailRow';
import { useSendsMail } from '../email/useSendsMail';
import { LockRow } from '../lock/LockRow';
import { WorkingHoursRow } from '../messages/WorkingHoursRow';
import { FamilyConsent } from '../photoConsent/FamilyConsent';
import { PremiumRow } from '../premium/PremiumRow';
import { SecondFactorRow } from '../secondFactor/SecondFactorRow';
import { Identities } from '../signOn/Identities';
import { AlwaysTranslateRow } from '../translation/AlwaysTranslateRow';
import { DarkModeRow } from './DarkModeRow';
import { LanguageRow } from './LanguageRow';
import { PasswordRow } from './PasswordRow';
import { ProfileRow } from './ProfileRow';
import { SignOutRow } from './SignOutRow';

/** A feature adds its setting here, as one row that holds its own state and dialog. */
export function SettingsScreen() {
  const { t } = useLingui();
  const { role, roles, can, email, username, secondFactor } = useMe();
  const sendsMail = useSendsMail();
  if (role === 'student') {
    return (
      <Screen title={t`Settings`}>
        <Section>
          <LanguageRow />
          <DarkModeRow />
          <SignOutRow />
        </Section>
      </Screen>
    );
  }
  return (
    <Screen title={t`Settings`}>
      <Section>
        <ProfileRow />
        {can.joinClass && (
          <Row icon="plus" title={role === 'parent' ? t`Join a class` : t`Join a class as a parent`} href="/join" />
        )}
        {roles.length > 1 && (
          <RoleSwitcher icon="account-switch-outline" title={t`Switch role`} detail={roleName(role)} />
        )}
      </Section>
      <Section title={t`Preferences`}>
        <LanguageRow />
        <AlwaysTranslateRow />
        <Row icon="bell-outline" title={t`Notifications`} href="/notifications/settings" />
        {role === 'teacher' && <WorkingHoursRow />}
        <DarkModeRow />
      </Section>
      <FamilyConsent />
      <Identities />
      <Section title={t`Account`}>
        <PremiumRow />
        {sendsMail && <EmailRow />}
        {(email ?? username) !== null && <PasswordRow />}
        {(role !== 'parent' || secondFactor.on) && <SecondFactorRow />}
        <LockRow />
        <SignOutRow />
      </Section>
      <Section title={t`Privacy`}>
        <Row icon="shield-lock-outline" title={t`How your data is used`} href="/privacy" />
        <Row icon="cellphone" title={t`My data and devices`} href="/my-data" />
        <Row icon="delete-outline" title={t`Delete account`} href="/delete-account" />
      </Section>
    </Screen>
  );
}
