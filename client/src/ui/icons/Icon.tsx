import { useDirection } from '@/i18n/direction';
import { Path, Svg } from '../art/svg';
import type { ColorName } from '../theme/palettes';
import { useColors } from '../theme/theme';
import { iconPaths } from './paths.generated';

/** To add one, put its Material Design Icons name in names.txt and run `npm run generate -w client`. */
export type IconName = keyof typeof iconPaths;

const pointsAlongText = /-left|-right|^send|^logout/;

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({
  name,
  size = 24,
  color = 'onSurfaceVariant',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}) {
  const colors = useColors();
  const mirrored = useDirection() === 'rtl' && pointsAlongText.test(name);
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }} aria-hidden>
      <Path d={iconPaths[name]} fill={colors[color]} transform={mirrored ? 'matrix(-1 0 0 1 24 0)' : undefined} />
    </Svg>
  );
}
