/** For a button that goes once it is pressed: hands its focus to the group around it, so a keyboard keeps its place. */
export function focusGroup(): void {
  const group = document.activeElement?.closest<HTMLElement>('[role="group"], [role="region"]');
  group?.setAttribute('tabindex', '-1');
  group?.setAttribute('data-holds-focus', '');
  group?.focus({ preventScroll: true });
}
