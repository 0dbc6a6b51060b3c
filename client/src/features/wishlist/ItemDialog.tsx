import type { WishlistItem } from '@classroom/contract/wishlist';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { newId } from '@/device/ids';
import { dropKeptPhoto } from '@/sync/outbox';
import { uploadKeptPhoto } from '@/sync/uploadKeptPhoto';
import { refresh } from '@/sync/useQuery';
import { Button, IconButton } from '@/ui/Button';
import { FormDialog } from '@/ui/form/FormDialog';
import { useForm } from '@/ui/form/useForm';
import { Inline } from '@/ui/layout';
import { Note } from '@/ui/Note';
import { TextField } from '@/ui/TextField';
import { radius } from '@/ui/theme/metrics';
import { ClassChoice, useLikelyClassIds } from '../joining/ClassChoice';
import { KeptPhotoView, PhotoView } from '../photos/PhotoView';
import { usePhotoPicker } from '../photos/usePhotoPicker';

const thumb = { width: 88, height: 88, borderRadius: radius };

export function ItemDialog({ item, onClose }: { item?: WishlistItem; onClose: () => void }) {
  const { t } = useLingui();
  const [itemId] = useState(item?.id ?? newId());
  const [likely = ''] = useLikelyClassIds();
  const [typedQty, setTypedQty] = useState(String(item?.qtyNeeded ?? 1));
  const isNew = (photoId: string | null): photoId is string => photoId !== null && photoId !== item?.photo?.id;
  const form = useForm('PUT /api/wishlist/:itemId', {
    params: { itemId },
    initial: {
      classId: item?.classId ?? likely,
      name: item?.name ?? '',
      qtyNeeded: item?.qtyNeeded ?? 1,
      photoId: item?.photo?.id ?? null,
    },
    beforeSend: async ({ photoId, classId }) => isNew(photoId) && uploadKeptPhoto(photoId, { classId }),
    async onDone({ photo }) {
      if (photo) await dropKeptPhoto(photo.id);
      await refresh('GET /api/wishlist');
      onClose();
    },
  });
  const [photo, classId, qty] = [form.field('photoId'), form.field('classId'), form.field('qtyNeeded')];
  const picker = usePhotoPicker({ limit: 1, count: 0, onPhoto: photo.onChange });

  function typeQty(typed: string) {
    setTypedQty(typed);
    qty.onChange(Number(typed));
  }

  return (
    <FormDialog
      title={item ? t`Edit item` : t`Add to the wishlist`}
      action={t`Save`}
      form={{ ...form, busy: form.busy || picker.busy }}
      onClose={onClose}
    >
      <TextField label={t`What do you need?`} autoFocus {...form.text('name')} />
      <TextField
        label={t`How many?`}
        inputMode="numeric"
        selectTextOnFocus
        value={typedQty}
        onChange={typeQty}
        error={qty.error}
      />
      {!item && (
        <ClassChoice
          label={t`Class`}
          single
          value={[classId.value]}
          onChange={([id = '']) => classId.onChange(id)}
          error={classId.error}
        />
      )}
      {photo.value ? (
        <Inline>
          {isNew(photo.value) ? (
            <KeptPhotoView id={photo.value} style={thumb} />
          ) : (
            item?.photo && <PhotoView photo={item.photo} size="small" style={thumb} />
          )}
          <IconButton icon="close" label={t`Remove photo`} onPress={() => photo.onChange(null)} />
        </Inline>
      ) : (
        <Inline wrap>
          <Button label={t`Camera`} icon="camera-outline" variant="tonal" compact onPress={picker.openCamera} />
          <Button label={t`Gallery`} icon="image-outline" variant="tonal" compact onPress={picker.openGallery} />
        </Inline>
      )}
      {picker.error && <Note tone="error" text={picker.error} />}
      {picker.overlays}
    </FormDialog>
  );
}
