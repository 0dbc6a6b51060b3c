import type { Page } from '@playwright/test';

/** Every key and value that the origin keeps in IndexedDB and web storage, as one text to search. */
export function storedOnDevice(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const result = <T>(request: IDBRequest<T>) =>
      new Promise<T>((resolve, reject) => {
        request.onsuccess = () => resolve(request.result);
        request.onerror = () => reject(request.error);
      });
    const found: unknown[] = [{ ...localStorage }, { ...sessionStorage }, document.cookie];
    for (const { name = '' } of await indexedDB.databases()) {
      const database = await result(indexedDB.open(name));
      for (const store of database.objectStoreNames) {
        const values = database.transaction(store).objectStore(store);
        found.push(await Promise.all([result(values.getAllKeys()), result(values.getAll())]));
      }
      database.close();
    }
    return JSON.stringify(found);
  });
}
