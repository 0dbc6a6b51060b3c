/** Where to go once signed in. Anyone can write the `next` of a link, so only a path inside the app counts. */
export function returnPath(next: unknown): string {
  return typeof next === 'string' && /^\/(?!\/)[^\s\\]*$/.test(next) ? next : '/';
}
