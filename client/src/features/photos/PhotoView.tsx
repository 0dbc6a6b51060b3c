import type { PhotoSize } from '@classroom/contract/photoSizes';
import type { Photo } from '@classroom/contract/photos';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useKeptPhoto } from '@/sync/outbox';
import { usePhotoBytes } from '@/sync/usePhotoBytes';
import { Icon } from '@/ui/icons/Icon';
import { useColors } from '@/ui/theme/theme';

type Look = { style?: StyleProp<ViewStyle>; whole?: boolean };
type FrameProps = Look & { uri?: string; label?: string; colour: string; failed?: boolean };

/** Its size comes from its style and never from the picture, so nothing jumps when that arrives. */
function Frame({ uri, label, colour, failed, whole, style }: FrameProps) {
  const { t } = useLingui();
  const [unreadable, setUnreadable] = useState<string>();
  return (
    <View
      role="img"
      accessible
      aria-label={label || t`Photo`}
      style={[styles.frame, !whole && { backgroundColor: colour }, style]}
    >
      {uri && (
        <Image
          aria-hidden
          source={{ uri }}
          resizeMode={whole ? 'contain' : 'cover'}
          onError={() => setUnreadable(uri)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {uri && uri === unreadable && <Icon name="image-outline" color="onSurfaceVariant" size={32} />}
      {failed && <Icon name="cloud-off-outline" color="backdrop" size={32} />}
    </View>
  );
}

export function PhotoView({ photo, size, ...look }: Look & { photo: Photo; size: PhotoSize }) {
  return <Frame {...usePhotoBytes(photo, size)} label={photo.description} colour={photo.placeholder} {...look} />;
}

/** A photo that has not left the device yet. */
export function KeptPhotoView({ id, description, ...look }: Look & { id: string; description?: string }) {
  return <Frame uri={useKeptPhoto(id)} label={description} colour={useColors().surfaceVariant} {...look} />;
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', alignItems: 'center', justifyContent: 'center' } });
