import type { Photo } from '@classroom/contract/photos';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useBackCloses } from '@/device/back';
import { saving } from '@/device/saving';
import { useDirection } from '@/i18n/direction';
import { formatNumber } from '@/i18n/format';
import { useMe } from '@/sync/session';
import { usePhotoBytes } from '@/sync/usePhotoBytes';
import { IconButton } from '@/ui/Button';
import { UserText } from '@/ui/Text';
import { toastError } from '@/ui/toast';
import { PhotoOptionsOnDemand } from '../moderation/onDemand';
import { Darkroom } from './Darkroom';
import { PhotoView } from './PhotoView';
import { useZoom } from './useZoom';

const ownGestures = Platform.select({ web: { touchAction: 'none', userSelect: 'none' } as ViewStyle });

function SaveButton({ photo }: { photo: Photo }) {
  const { t } = useLingui();
  const { uri } = usePhotoBytes(photo, 'full');
  const save = () => uri && saving.saveFile(`${photo.id.slice(0, 8)}.jpg`, uri).catch(toastError);
  return <IconButton icon="download-outline" label={t`Save photo`} disabled={!uri} onPress={save} />;
}

type Props = { photos: Photo[]; start: number; onClose: () => void; onRemove?: (photo: Photo) => void };

export function PhotoViewer({ photos, start, onClose, onRemove }: Props) {
  const { t } = useLingui();
  const [wanted, setWanted] = useState(start);
  const index = Math.min(wanted, photos.length - 1);
  const photo = photos[index];
  const [optionsFor, setOptionsFor] = useState<string>();
  const isAdult = useMe().role !== 'student';
  const rightward = useDirection() === 'rtl' ? -1 : 1;
  const zoom = useZoom((side) => step(-side * rightward));
  useBackCloses(onClose);

  function step(by: number) {
    zoom.reset();
    if (photos[index + by]) setWanted(index + by);
  }

  const onKey = useEffectEvent(({ key }: KeyboardEvent) => {
    if (optionsFor) return;
    if (key === 'ArrowRight' || key === 'ArrowLeft') step(key === 'ArrowRight' ? rightward : -rightward);
  });
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listener = (event: KeyboardEvent) => onKey(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);

  if (!photo) return null;
  const [position, count] = [formatNumber(index + 1), formatNumber(photos.length)];
  return (
    <Darkroom
      title={t`Photo ${position} of ${count}`}
      onClose={onClose}
      actions={
        <>
          <IconButton icon="magnify-plus-outline" label={t`Zoom`} onPress={zoom.toggle} />
          <SaveButton photo={photo} />
          {isAdult && (
            <IconButton icon="flag-outline" label={t`Photo options`} onPress={() => setOptionsFor(photo.id)} />
          )}
          {onRemove && <IconButton icon="delete-outline" label={t`Remove photo`} onPress={() => onRemove(photo)} />}
        </>
      }
      footer={
        <>
          <IconButton icon="chevron-left" label={t`Previous photo`} disabled={index === 0} onPress={() => step(-1)} />
          <UserText variant="detail" centered style={styles.fill}>
            {photo.description}
          </UserText>
          <IconButton
            icon="chevron-right"
            label={t`Next photo`}
            disabled={index === photos.length - 1}
            onPress={() => step(1)}
          />
        </>
      }
    >
      <View style={[styles.fill, ownGestures]} {...zoom.panHandlers}>
        <Animated.View pointerEvents="none" style={[styles.fill, { transform: zoom.transform }]}>
          <PhotoView
            key={`preview ${photo.id}`}
            photo={{ ...photo, description: '' }}
            size="medium"
            whole
            style={StyleSheet.absoluteFill}
          />
          <PhotoView key={photo.id} photo={photo} size="full" whole style={styles.fill} />
        </Animated.View>
      </View>
      {optionsFor && (
        <PhotoOptionsOnDemand photoId={optionsFor} onClose={() => setOptionsFor(undefined)} onTakenDown={onClose} />
      )}
    </Darkroom>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
