import { limits } from '@classroom/contract/limits';
import type { Photo } from '@classroom/contract/photos';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { formatNumber } from '@/i18n/format';
import type { OutboxPhoto } from '@/sync/outbox';
import { Button, IconButton } from '@/ui/Button';
import { Dialog } from '@/ui/Dialog';
import { Inline } from '@/ui/layout';
import { TextField } from '@/ui/TextField';
import { Touchable } from '@/ui/Touchable';
import { radius, space } from '@/ui/theme/metrics';
import { KeptPhotoView, PhotoView } from '../photos/PhotoView';

type Props = {
  photos: OutboxPhoto[];
  /** Those already posted. */
  stored: Photo[];
  onChange: (photos: OutboxPhoto[]) => void;
};

/** A draft's photos. Each opens a dialog to describe, move or remove it. */
export function DraftPhotos({ photos, stored, onChange }: Props) {
  const { t } = useLingui();
  const [openId, setOpenId] = useState<string>();
  const index = photos.findIndex(({ id }) => id === openId);
  const open = photos[index];
  const others = photos.filter(({ id }) => id !== openId);
  const putAt = (at: number, photo: OutboxPhoto) => onChange([...others.slice(0, at), photo, ...others.slice(at)]);
  const close = () => setOpenId(undefined);

  function picture({ id, description }: OutboxPhoto, style: StyleProp<ViewStyle>, whole = false) {
    const posted = stored.find((photo) => photo.id === id);
    return posted ? (
      <PhotoView photo={posted} size="small" {...{ style, whole }} />
    ) : (
      <KeptPhotoView {...{ id, description, style, whole }} />
    );
  }

  function titleAt(at: number): string {
    const [position, count] = [formatNumber(at + 1), formatNumber(photos.length)];
    return t`Photo ${position} of ${count}`;
  }

  return (
    <Inline wrap>
      {photos.map((photo, at) => (
        <Touchable key={photo.id} aria-label={titleAt(at)} onPress={() => setOpenId(photo.id)} style={styles.thumb}>
          {picture(photo, styles.thumb)}
        </Touchable>
      ))}
      {open && (
        <Dialog title={titleAt(index)} onClose={close} actions={<Button label={t`Done`} onPress={close} />}>
          {picture(open, styles.preview, true)}
          <Inline>
            <IconButton
              icon="chevron-left"
              label={t`Move earlier`}
              disabled={index === 0}
              onPress={() => putAt(index - 1, open)}
            />
            <IconButton
              icon="chevron-right"
              label={t`Move later`}
              disabled={index === others.length}
              onPress={() => putAt(index + 1, open)}
            />
            <View style={styles.spacer} />
            <Button label={t`Remove`} icon="delete-outline" variant="text" compact onPress={() => onChange(others)} />
          </Inline>
          <TextField
            label={t`Description`}
            hint={t`Optional. It is read aloud to people who can't see the photo.`}
            limit={limits.photoDescription}
            value={open.description ?? ''}
            onChange={(description) => putAt(index, { ...open, description })}
          />
        </Dialog>
      )}
    </Inline>
  );
}

const styles = StyleSheet.create({
  thumb: { width: 80, height: 80, borderRadius: radius },
  preview: { height: 200, marginBottom: -space.s },
  spacer: { flex: 1 },
});
