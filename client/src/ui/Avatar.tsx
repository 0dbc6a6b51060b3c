import { StyleSheet, Text, View } from 'react-native';
import { creatureFor, dealerFor } from './art/creature';
import { Circle, G, Path, Svg } from './art/svg';
import { typeScale } from './Text';
import { ink, pastels } from './theme/palettes';

/** A child's creature. Like every avatar it is decoration: the name goes beside it. */
export function ChildAvatar({ id, size = 40 }: { id: string; size?: number }) {
  const { pastel, body, crown, eyes, mouth } = creatureFor(id);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: pastel.pale }]}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <G fill={pastel.full} stroke={pastel.full} strokeWidth={2} strokeLinejoin="round">
          <Path d={crown} />
          <Path d={body} />
        </G>
        {eyes.map(({ x, r }) => (
          <G key={x}>
            <Circle cx={x} cy={36} r={r} fill="#FFFFFF" />
            <Circle cx={x + 0.5} cy={36.5} r={r / 2} fill={ink} />
          </G>
        ))}
        <Path
          d={mouth}
          fill={mouth.endsWith('z') ? ink : 'none'}
          stroke={ink}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

function initialsOf(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

export function AdultAvatar({ name, size = 40 }: { name: string; size?: number }) {
  const { pale } = dealerFor(name)(pastels);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor: pale }]}>
      <Text allowFontScaling={false} selectable={false} style={[styles.initials, { fontSize: size * 0.4 }]}>
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: 999, overflow: 'hidden', alignItems: 'center', justifyContent: 'center' },
  initials: { fontFamily: typeScale.heading.fontFamily, color: ink },
});
