import { ApiError } from '@classroom/contract/errors';
import { limits } from '@classroom/contract/limits';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { pickDocument } from '@/device/documents';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Select } from '@/ui/Select';
import { toastError } from '@/ui/toast';
import { NotJoined } from '../rosterInvitations/NotJoined';
import { useAllSchools } from '../schools/useAllSchools';
import { Columns } from './Columns';
import { ImportProgress, Working } from './ImportProgress';
import { Sources } from './Sources';

/** The server keeps no upload, so a correction sends the file again. */
type Upload = { name: string; file: Blob; schoolId?: string; columns?: string };

function SchoolChoice({ value, onChange }: { value?: string; onChange: (schoolId: string) => void }) {
  const { t } = useLingui();
  return (
    <Column padded>
      <Select label={t`School`} options={useAllSchools()} {...{ value, onChange }} />
    </Column>
  );
}

export function ImportScreen() {
  const { t } = useLingui();
  const { classId, importId } = useLocalSearchParams<{ classId?: string; importId?: string }>();
  const query = useQuery('GET /api/imports/:importId', importId ? { params: { importId } } : null, {
    staleOn: ['imports'],
  });
  const [upload, setUpload] = useState<Upload & { importId?: string }>();
  const [sending, setSending] = useState(false);
  const job = query.data;
  const done = classId ? `/classes/${classId}` : '/admin';
  const correctable =
    upload && upload.importId === importId && (job?.status === 'previewed' || job?.status === 'refused')
      ? upload
      : undefined;

  async function send(chosen: Upload) {
    const { name, file, schoolId, columns } = chosen;
    if (file.size > limits.rosterBytes) throw new ApiError('too_large', { limit: limits.rosterBytes });
    setSending(true);
    const { id } = await api('POST /api/imports', {
      query: { fileName: name.slice(-200), classId, schoolId, columns },
      file,
    }).finally(() => setSending(false));
    setUpload({ ...chosen, importId: id });
    router.setParams({ importId: id });
  }

  const chooseFile = () =>
    pickDocument()
      .then((picked) => picked && send(picked))
      .catch(toastError);

  return (
    <Screen title={t`Import a roster`} subtitle={job?.fileName} back={done}>
      {sending && <Working label={t`Uploading…`} />}
      {!sending && !importId && (
        <Sources
          forClass={Boolean(classId)}
          onChooseFile={chooseFile}
          onOpen={({ id }) => router.setParams({ importId: id })}
        />
      )}
      {!sending && importId && (
        <Loaded query={query}>
          {(shown) => (
            <>
              <ImportProgress key={shown.id} job={shown} onChange={query.refresh} />
              {correctable && (correctable.schoolId || shown.refusal?.cause === 'school_needed') && (
                <SchoolChoice
                  value={correctable.schoolId}
                  onChange={(schoolId) => send({ ...correctable, schoolId }).catch(toastError)}
                />
              )}
              {correctable && shown.headings.length > 0 && (
                <Columns
                  headings={shown.headings}
                  onChange={(columns) => send({ ...correctable, columns: columns.join() }).catch(toastError)}
                />
              )}
              {shown.status === 'applied' && !classId && <NotJoined />}
              <Column padded gap="s">
                {shown.status === 'applied' && <Button label={t`Done`} onPress={() => router.dismissTo(done)} />}
                <Button label={t`Choose another file`} variant="outlined" onPress={chooseFile} />
              </Column>
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
