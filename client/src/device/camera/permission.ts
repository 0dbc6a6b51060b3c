/** Android's picker opens the system's camera app, for which this one needs no permission. */
export async function mayUseCamera(): Promise<boolean> {
  return true;
}
