import { PERMISSIONS, RESULTS, request } from 'react-native-permissions';

/** The picker never checks, and shows a black picture to someone who has said no. */
export async function mayUseCamera(): Promise<boolean> {
  const status = await request(PERMISSIONS.IOS.CAMERA);
  return status !== RESULTS.BLOCKED && status !== RESULTS.DENIED;
}
