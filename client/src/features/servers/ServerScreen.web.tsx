import { Redirect } from 'expo-router';

/** A browser's server is the page's own. */
export function ServerScreen() {
  return <Redirect href="/" />;
}
