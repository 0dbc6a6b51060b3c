import type { Colors } from '../theme/palettes';

export const tints = ({ onSurface }: Colors) => ({ hovered: `${onSurface}14`, pressed: `${onSurface}29` });
