const GROUP = '[role="group"], [role="region"], [role="article"]';

const isGone = (element: Element): boolean => !element.isConnected || element.matches(':disabled');

function hold(element: HTMLElement): void {
  if (!element.hasAttribute('tabindex')) {
    element.setAttribute('tabindex', '-1');
    element.setAttribute('data-holds-focus', '');
  }
  element.focus({ preventScroll: true });
}

/**
 * Many controls go or are disabled once they have done their job, and a browser then drops the focus. This hands it
 * to the nearest group that is left, so that a keyboard or a screen reader keeps its place. Returns the way to stop.
 */
export function keepFocus(): () => void {
  /** For the page and each dialog over it: what last had the focus there, and then its ancestors. */
  const trails = new Map<Element, HTMLElement[]>();

  function remember(event: FocusEvent) {
    const trail = event.composedPath().filter((each) => each instanceof HTMLElement);
    const layer = trail[0]?.closest('[aria-modal], #root');
    if (layer) trails.set(layer, trail);
  }

  const removals = new MutationObserver(() => {
    const active = document.activeElement;
    if (active && active !== document.body && !isGone(active)) return;
    for (const layer of trails.keys()) if (!layer.isConnected) trails.delete(layer);
    const trail = [...trails.values()].at(-1);
    if (!trail?.[0] || !isGone(trail[0])) return;
    const left = trail.splice(0).find((each) => !isGone(each));
    if (left) hold(left.closest<HTMLElement>(GROUP) ?? left);
  });

  document.addEventListener('focusin', remember);
  removals.observe(document.body, { childList: true, subtree: true, attributeFilter: ['disabled'] });
  return () => {
    document.removeEventListener('focusin', remember);
    removals.disconnect();
  };
}
