/** Browsers withhold `crypto.randomUUID` from plain-HTTP pages, but not `getRandomValues`. */
export function newId(): string {
  const digits = Array.from(crypto.getRandomValues(new Uint8Array(31)), (byte) => byte % 16);
  return 'xxxxxxxx-xxxx-4xxx-vxxx-xxxxxxxxxxxx'.replace(/[xv]/g, (place) => {
    const digit = digits.pop() ?? 0;
    return (place === 'v' ? 8 + (digit % 4) : digit).toString(16);
  });
}
