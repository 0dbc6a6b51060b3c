import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { api } from '@/sync/api';
import { useQuery } from '@/sync/useQuery';
import { confirm } from '@/ui/confirm';
import { Dialog } from '@/ui/Dialog';
import { Loaded } from '@/ui/Loaded';
import { Row } from '@/ui/Row';
import { Ruled } from '@/ui/Sheet';
import { toast, toastError } from '@/ui/toast';
import { ReportDialog } from './ReportDialog';

export type PhotoOptionsProps = { photoId: string; onClose: () => void; onTakenDown: () => void };

export function PhotoOptions({ photoId, onClose, onTakenDown }: PhotoOptionsProps) {
  const query = useQuery('GET /api/photo-options/:photoId', { params: { photoId } });
  const [reporting, setReporting] = useState(false);
  if (reporting) return <ReportDialog kind="photo" targetId={photoId} onClose={onClose} />;

  async function takeDown() {
    const question = {
      title: t`Take this photo down everywhere?`,
      message: t`It leaves every story, album and message. This cannot be undone.`,
      action: t`Take down`,
      danger: true,
    };
    if (!(await confirm(question))) return;
    await api('DELETE /api/photos/:photoId', { params: { photoId } });
    onTakenDown();
    toast(t`The photo is taken down`);
  }

  return (
    <Dialog title={t`Photo options`} flush onClose={onClose}>
      <Loaded query={query}>
        {({ can }) => (
          <Ruled>
            {can.report && (
              <Row icon="flag-outline" title={t`Report to the school`} onPress={() => setReporting(true)} />
            )}
            {can.takeDown && (
              <Row
                icon="camera-off-outline"
                danger
                title={t`Take down everywhere`}
                onPress={() => takeDown().catch(toastError)}
              />
            )}
            {!can.report && !can.takeDown && (
              <Row icon="information-outline" title={t`To take back your own photo, unsend its message.`} />
            )}
          </Ruled>
        )}
      </Loaded>
    </Dialog>
  );
}
