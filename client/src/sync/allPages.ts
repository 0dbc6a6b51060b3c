/** Every row of a list that is paged by offset, for a printout. */
export async function allPages<T>(read: (offset: number) => Promise<{ items: T[]; total: number }>): Promise<T[]> {
  const rows: T[] = [];
  for (;;) {
    const { items, total } = await read(rows.length);
    if (rows.push(...items) >= total || items.length === 0) return rows;
  }
}
