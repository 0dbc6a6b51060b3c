import type { Attachment } from '@classroom/contract/stories';
import { useState } from 'react';
import { saving } from '@/device/saving';
import { api } from '@/sync/api';
import { Button } from '@/ui/Button';
import { toastError } from '@/ui/toast';

export function AttachmentButton({ attachment: { id, name } }: { attachment: Attachment }) {
  const [busy, setBusy] = useState(false);

  async function download() {
    setBusy(true);
    const file = await api('GET /api/attachments/:attachmentId', { params: { attachmentId: id } });
    // Its uploader chose the name, which must not choose the folder or the kind of file.
    const fileName = `${name.replace(/\.pdf$/i, '').replace(/[\\/:]/g, ' ')}.pdf`;
    await saving.saveBytes(fileName, await file.arrayBuffer(), 'application/pdf');
  }

  return (
    <Button
      label={name}
      icon="file-pdf-box"
      variant="outlined"
      compact
      busy={busy}
      onPress={() =>
        download()
          .catch(toastError)
          .finally(() => setBusy(false))
      }
      style={{ alignSelf: 'flex-start', maxWidth: '100%' }}
    />
  );
}
