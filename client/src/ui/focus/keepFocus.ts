/** A phone's screen reader moves to a neighbour by itself. */
export function keepFocus(): () => void {
  return () => {};
}
