import { type CSSProperties, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import type { ModalProps } from 'react-native';
import { create } from 'zustand';

/** Where the focus goes when it closes: the first of these that is still on the page. */
type Opened = { returnTo: HTMLElement[] };

const useOpened = create<Opened[]>(() => []);
const topmost = () => useOpened.getState().at(-1);

// Shared, because React adds a listener for every kind of event to each new home of a portal.
const home = document.body.appendChild(document.createElement('div'));

const cover: CSSProperties = { position: 'fixed', inset: 0, zIndex: 9999, display: 'flex', flexDirection: 'column' };

function focusAnEnd(dialog: HTMLElement, end: 'first' | 'last'): void {
  const stops = [...dialog.querySelectorAll<HTMLElement>('a, button, input, select, textarea, [tabindex="0"]')];
  for (const stop of end === 'first' ? stops : stops.reverse()) {
    stop.focus();
    if (document.activeElement === stop) return;
  }
}

function OpenModal({ 'aria-label': label, onRequestClose, children }: Props) {
  const before = useRef<HTMLDivElement>(null);
  const dialog = useRef<HTMLDivElement>(null);
  // Read while rendering: by the time effects run, a field with autoFocus has taken the focus.
  const [self] = useState(() => ({
    returnTo: [document.activeElement as HTMLElement, ...(topmost()?.returnTo ?? [])],
  }));
  const covered = useOpened((all) => all.slice(0, -1).includes(self));
  const close = useEffectEvent(onRequestClose);

  useEffect(() => {
    function keepFocus() {
      const { activeElement } = document;
      if (topmost() !== self || !dialog.current || dialog.current.contains(activeElement)) return;
      focusAnEnd(dialog.current, activeElement === before.current ? 'last' : 'first');
    }
    function closeOnEscape(event: KeyboardEvent) {
      if (topmost() !== self || event.key !== 'Escape') return;
      // Or the one beneath, by then the topmost, would close too.
      event.stopImmediatePropagation();
      close();
    }

    useOpened.setState((all) => [...all, self], true);
    keepFocus();
    document.addEventListener('focusin', keepFocus);
    document.addEventListener('keyup', closeOnEscape);
    return () => {
      document.removeEventListener('focusin', keepFocus);
      document.removeEventListener('keyup', closeOnEscape);
      useOpened.setState((all) => all.filter((each) => each !== self), true);
      if (document.activeElement === document.body) self.returnTo.find(({ isConnected }) => isConnected)?.focus();
    };
  }, [self]);

  return createPortal(
    <>
      <div ref={before} {...edge} />
      <div ref={dialog} role="dialog" aria-modal aria-label={label} aria-hidden={covered} style={cover}>
        {children}
      </div>
      <div {...edge} />
    </>,
    home,
  );
}

/** A stop on each side, or Tab would leave the page before the focus could be brought back. */
const edge = { role: 'none', tabIndex: 0, style: { position: 'fixed' } } as const;

type Props = Pick<ModalProps, 'visible' | 'aria-label' | 'children'> & { onRequestClose: () => void };

/** Shows in the render that opens it. React Native Web's own stays unseen until a second, and takes the focus in a third. */
export function Modal({ visible = true, ...props }: Props) {
  return visible && <OpenModal {...props} />;
}
