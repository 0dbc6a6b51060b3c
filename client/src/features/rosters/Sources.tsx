import type { RosterImport } from '@classroom/contract/rosters';
import { useLingui } from '@lingui/react/macro';
import { saving } from '@/device/saving';
import { formatDateTime } from '@/i18n/format';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { Tag } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Row } from '@/ui/Row';
import { Section } from '@/ui/Sheet';
import { toastError } from '@/ui/toast';

type Props = { forClass: boolean; onChooseFile: () => void; onOpen: (job: RosterImport) => void };

async function saveTemplate(): Promise<void> {
  await saving.saveBytes('roster.csv', await (await api('GET /api/roster-template')).arrayBuffer(), 'text/csv');
}

/** Where a roster can come from, and the latest imports. */
export function Sources({ forClass, onChooseFile, onOpen }: Props) {
  const { t } = useLingui();
  const hasClever = useQuery('GET /api/server').data?.providers.some(({ id }) => id === 'clever');
  const earlier = useQuery('GET /api/imports', forClass ? null : {}, { staleOn: ['imports'] }).data?.items ?? [];
  const states = {
    reading: t`Reading`,
    previewed: t`Preview`,
    applying: t`Importing…`,
    applied: t`Imported`,
    refused: t`Not imported`,
  };
  return (
    <>
      <EmptyState
        doodle="pencil"
        title={t`Bring in the list that you have`}
        text={
          forClass
            ? t`A CSV or Excel sheet of your students, with their guardians if you like. You see a preview first.`
            : t`OneRoster or Clever files in a zip, or a CSV or Excel sheet. You see a preview first.`
        }
      >
        <Button label={t`Choose a file`} icon="file-upload-outline" onPress={onChooseFile} />
        {hasClever && !forClass && (
          <Button
            label={t`Read from Clever`}
            icon="refresh"
            variant="tonal"
            onPress={() => api('POST /api/imports/clever').then(onOpen, toastError)}
          />
        )}
        <Button
          label={t`Download a template`}
          icon="download-outline"
          variant="text"
          onPress={() => saveTemplate().catch(toastError)}
        />
      </EmptyState>
      {earlier.length > 0 && (
        <Section title={t`Latest`}>
          {earlier.map((job) => (
            <Row
              key={job.id}
              title={job.fileName}
              detail={formatDateTime(job.createdAt)}
              end={<Tag label={states[job.status]} tone={job.status === 'applied' ? 'good' : 'neutral'} />}
              onPress={() => onOpen(job)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
