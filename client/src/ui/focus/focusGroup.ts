/** A phone's screen reader moves to a neighbour by itself. */
export function focusGroup(): void {}
