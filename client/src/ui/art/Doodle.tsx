import { View } from 'react-native';
import { radius, space } from '../theme/metrics';
import { makeStyles, useColors } from '../theme/theme';
import { type DoodleName, doodles } from './doodles';
import { G, Path, Svg } from './svg';

/** A chalk drawing, for use on the board. */
export function Doodle({ name, width = 160 }: { name: DoodleName; width?: number }) {
  const colors = useColors();
  const { white, yellow, faint } = doodles[name];
  return (
    <Svg width={width} height={(width * 110) / 160} viewBox="0 0 160 110" aria-hidden>
      <G fill="none" strokeWidth={2.4} strokeLinecap="round" strokeLinejoin="round">
        <Path d={faint} stroke={colors.chalkDim} strokeWidth={1.8} opacity={0.7} />
        <Path d={white} stroke={colors.chalk} />
        <Path d={yellow} stroke={colors.yellow} />
      </G>
    </Svg>
  );
}

/** A chalk drawing on a small slate of its own, for use on paper. */
export function Slate({ doodle }: { doodle: DoodleName }) {
  return (
    <View style={useStyles().slate}>
      <Doodle name={doodle} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  slate: {
    padding: space.s,
    borderRadius: radius + 4,
    borderWidth: 5,
    borderColor: '#C9A26B',
    backgroundColor: colors.board,
    transform: [{ rotate: '-2deg' }],
  },
}));
