import { ApiError } from '@classroom/contract/errors';
import { limits } from '@classroom/contract/limits';
import type { Attachment } from '@classroom/contract/stories';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { pickDocument } from '@/device/documents';
import { newId } from '@/device/ids';
import { api } from '@/sync/api';
import { Button, IconButton } from '@/ui/Button';
import { errorMessage } from '@/ui/errorMessage';
import { Note } from '@/ui/Note';
import { Row } from '@/ui/Row';

type Props = { value: Attachment[]; onChange: (change: (attachments: Attachment[]) => Attachment[]) => void };

/** Uploads each file as it is chosen, so that a wrong one is refused there and then. */
export function PdfPicker({ value, onChange }: Props) {
  const { t } = useLingui();
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<{ name: string; error: unknown }>();

  async function pick() {
    const picked = await pickDocument();
    if (!picked) return;
    const { name, file } = picked;
    setFailure(undefined);
    setBusy(true);
    try {
      if (file.size > limits.attachmentBytes) throw new ApiError('too_large', { limit: limits.attachmentBytes });
      const added = await api('PUT /api/attachments/:attachmentId', {
        params: { attachmentId: newId() },
        query: { name },
        file,
      });
      onChange((now) => [...now, added]);
    } catch (error) {
      setFailure({ name, error });
    }
    setBusy(false);
  }

  return (
    <>
      {value.map(({ id, name }) => (
        <Row
          key={id}
          icon="file-pdf-box"
          title={name}
          style={{ paddingStart: 0 }}
          actions={
            <IconButton
              icon="close"
              label={t({ message: `Remove ${name}`, context: 'a file' })}
              onPress={() => onChange((now) => now.filter((each) => each.id !== id))}
            />
          }
        />
      ))}
      {value.length < limits.attachments && (
        <Button label={t`Attach a PDF`} icon="paperclip" variant="tonal" busy={busy} onPress={pick} />
      )}
      {failure && <Note tone="error" title={failure.name} text={errorMessage(failure.error)} />}
    </>
  );
}
