import { View, type ViewProps } from 'react-native';
import { space } from './theme/metrics';

type Props = ViewProps & { gap?: keyof typeof space; padded?: boolean };

/** Things one under another. */
export function Column({ gap = 'l', padded, style, ...props }: Props) {
  return <View style={[{ gap: space[gap] }, padded && { padding: space.l }, style]} {...props} />;
}

/** Things side by side. With `wrap`, they flow onto further lines when the text is large. */
export function Inline({ gap = 's', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return (
    <Column
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}
