import { useLingui } from '@lingui/react/macro';
import { useMe } from '@/sync/session';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Sheet';
import { SponsorshipRow } from '../premium/SponsorshipRow';
import { RecordsSection } from '../records/RecordsSection';
import { NotJoined } from '../rosterInvitations/NotJoined';
import { RequirementRow } from '../secondFactor/RequirementRow';
import { EngineRow } from '../translation/EngineRow';
import { DistrictSteps } from './DistrictSteps';
import { Schools } from './Schools';
import { Upkeep } from './Upkeep';

/** The district for its admins, and the school for its principal. */
export function AdminScreen() {
  const { t } = useLingui();
  const isDistrict = useMe().role === 'district_admin';
  return (
    <Screen title={isDistrict ? t`District` : t`School`}>
      {isDistrict && <DistrictSteps />}
      {isDistrict && <Schools />}
      <NotJoined />
      <Section title={t`School year`}>
        {isDistrict && (
          <Row
            icon="file-upload-outline"
            title={t`Import a roster`}
            detail={t`OneRoster, Clever or a spreadsheet`}
            href="/import"
          />
        )}
        <Row
          icon="archive-outline"
          title={t`End the school year`}
          detail={t`Archive the classes, and move students up a grade`}
          href="/year-end"
        />
      </Section>
      <RecordsSection />
      {isDistrict && (
        <Section title={t`Settings`}>
          <SponsorshipRow />
          <EngineRow />
          <RequirementRow />
        </Section>
      )}
      {isDistrict && <Upkeep />}
    </Screen>
  );
}
