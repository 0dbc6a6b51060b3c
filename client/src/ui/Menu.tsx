import { useRef, useState } from 'react';
import { Dimensions, Platform, ScrollView, type View, type ViewStyle } from 'react-native';
import { IconButton } from './Button';
import type { IconName } from './icons/Icon';
import { Overlay } from './Overlay';
import { Row } from './Row';
import { Ruled } from './Sheet';
import { space } from './theme/metrics';
import { useStateAbout } from './useStateAbout';

export type MenuItem = { label: string; icon?: IconName; danger?: boolean; onPress: () => unknown };

type Props = {
  /** In a row that a list reuses, the id of what it shows. The menu closes when that changes. */
  about?: string;

  /** Names the button and what it is for, such as "Options for Ana R." */
  label: string;
  icon?: IconName;
  /** Fainter, for one that stands beside every row. */
  quiet?: boolean;
  /** False entries are skipped, so an item can be written as `can.edit && { … }`. */
  items: readonly (MenuItem | false | null | undefined)[];
};

const menuWidth = 280;

/** A button that opens a short list of actions: beside it on wide screens, from the bottom on phones. */
export function Menu({ label, icon = 'dots-vertical', about, quiet, items }: Props) {
  const button = useRef<View>(null);
  const chosen = useRef<MenuItem>(undefined);
  // Undefined until it is first opened: each row of a long list has a menu, and a closed overlay is not free.
  const [open, setOpen] = useStateAbout<boolean | undefined>(about, undefined);
  const [anchor, setAnchor] = useState<ViewStyle>();
  const shown = items.filter((item) => !!item);
  if (shown.length === 0) return null;

  function show() {
    const window = Dimensions.get('window');
    button.current?.measureInWindow((x, y, width, height) => {
      const left = Math.max(space.s, x + width - menuWidth);
      const edge = y < window.height / 2 ? { top: y + height } : { bottom: window.height - y };
      setAnchor({ position: 'absolute', width: menuWidth, left, ...edge });
    });
    setOpen(true);
  }

  function runChosen() {
    chosen.current?.onPress();
    chosen.current = undefined;
  }

  function choose(item: MenuItem) {
    chosen.current = item;
    setOpen(false);
    // iOS cannot present a dialog or a picker until this one has gone.
    if (Platform.OS !== 'ios') runChosen();
  }

  return (
    <>
      <IconButton
        ref={button}
        icon={icon}
        color={quiet ? 'outline' : undefined}
        label={label}
        aria-expanded={open === true}
        onPress={show}
      />
      {open !== undefined && (
        <Overlay label={label} open={open} onClose={() => setOpen(false)} onClosed={runChosen} anchor={anchor}>
          <ScrollView>
            <Ruled>
              {shown.map((item) => (
                <Row
                  key={item.label}
                  title={item.label}
                  icon={item.icon}
                  danger={item.danger}
                  onPress={() => choose(item)}
                />
              ))}
            </Ruled>
          </ScrollView>
        </Overlay>
      )}
    </>
  );
}
