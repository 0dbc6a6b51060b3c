import { View } from 'react-native';
import { Path, Rect, Svg } from '@/ui/art/svg';
import { qrOf } from './qr';

/** Black on white in either theme, as cameras need. */
export function QrCode({ text, label, size: side }: { text: string; label: string; size: number }) {
  const { size, path } = qrOf(text);
  return (
    <View role="img" accessible aria-label={label} style={{ alignSelf: 'center' }}>
      <Svg width={side} height={side} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={1.5} fill="#fff" />
        <Path d={path} fill="#000" />
      </Svg>
    </View>
  );
}
