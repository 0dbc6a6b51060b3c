import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, Platform, StyleSheet } from 'react-native';
import { directionOfText, isAllLeftToRight, useDirection, withDirectionMarks } from '@/i18n/direction';
import type { ColorName } from './theme/palettes';
import { makeStyles } from './theme/theme';

const slab = Platform.select({ web: 'Bitter-SemiBold, Georgia, serif', default: 'Bitter-SemiBold' });

export const typeScale = StyleSheet.create({
  display: { fontFamily: slab, fontSize: 32, lineHeight: 38 },
  title: { fontFamily: slab, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: slab, fontSize: 20, lineHeight: 26 },
  body: { fontSize: 17, lineHeight: 24 },
  strong: { fontSize: 17, lineHeight: 24, fontWeight: '600' },
  detail: { fontSize: 15, lineHeight: 21 },
  label: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
});

const centeredStyle = { textAlign: 'center', ...(Platform.OS === 'web' && { textWrap: 'balance' }) } as const;

/** The box moves, and not its lines: a browser aligns a clamped line first, and its ellipsis then falls outside. */
const atRight: object = { width: 'fit-content', marginLeft: 'auto' };

// In a browser, a style from a sheet is a cached class, while any other is worked out on every render.
const useInks = makeStyles((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

export type TextProps = NativeTextProps & {
  variant?: keyof typeof typeScale;
  /** Defaults to pencil for `detail` and `caption`, and to ink for the rest. */
  color?: ColorName;
  /** Makes this a heading of that level for screen readers. The top bar holds level 1. */
  level?: 1 | 2 | 3;
  centered?: boolean;
};

export function Text({ variant = 'body', color, level, centered, style, children, ...props }: TextProps) {
  const inks = useInks();
  const direction = useDirection();
  const quiet = variant === 'detail' || variant === 'caption';
  const rtlText = direction === 'rtl' && typeof children === 'string' ? children : undefined;
  // A browser cuts a right-to-left line at its left, where a Latin name begins.
  const keepsItsStart = Platform.OS === 'web' && Boolean(props.numberOfLines && rtlText && isAllLeftToRight(rtlText));
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...(Platform.OS === 'web' && { dir: keepsItsStart ? 'ltr' : direction })}
      style={[
        typeScale[variant],
        inks[color ?? (quiet ? 'onSurfaceVariant' : 'onSurface')],
        keepsItsStart && !centered && (props.numberOfLines === 1 ? { textAlign: 'right' } : atRight),
        centered && centeredStyle,
        style,
      ]}
      {...props}
    >
      {rtlText && !keepsItsStart ? withDirectionMarks(rtlText) : children}
    </NativeText>
  );
}

type UserTextProps = Omit<TextProps, 'children'> & {
  children: string;
  /** The same text with parts of it marked up, to show in its place. */
  marked?: ReactNode;
};

/** What a person wrote. It runs in its own direction, whatever the interface's language is. */
export function UserText({ children, marked = [children], style, ...props }: UserTextProps) {
  const interfaceDirection = useDirection();
  const direction = directionOfText(children) ?? interfaceDirection;
  if (Platform.OS === 'web') {
    return (
      <Text {...{ dir: direction }} style={style} {...props}>
        {marked}
      </Text>
    );
  }
  // Phones go by the first letter, so a mark leads. There, "left" means the layout's start.
  return (
    <Text style={[{ textAlign: direction === interfaceDirection ? 'left' : 'right' }, style]} {...props}>
      {direction === 'rtl' && '\u200F'}
      {marked}
    </Text>
  );
}
