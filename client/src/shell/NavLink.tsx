import { plural } from '@lingui/core/macro';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

type Props = Omit<TouchableProps, 'href'> & { href: `/${string}`; label: string; count: number };

/** A link to the top of a tab. A browser keeps it in its history; a phone starts its stack afresh. */
export function NavLink({ href, label, count, ...props }: Props) {
  function startAfresh() {
    if (router.canDismiss()) router.dismissAll();
    router.dismissTo(href);
  }
  return (
    <Touchable
      role="link"
      aria-label={count > 0 ? plural(count, { one: `${label}, # waiting`, other: `${label}, # waiting` }) : label}
      {...(Platform.OS === 'web' ? { href } : { onPress: startAfresh })}
      {...props}
    />
  );
}
