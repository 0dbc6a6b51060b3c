import { useState } from 'react';
import { useDebounced } from './useDebounced';

/** A table's search and page: the `query` to send, and props for its `SearchBar` and `Pager`. */
export function useTableSearch() {
  const [asked, setAsked] = useState({ search: '', offset: 0 });
  return {
    query: useDebounced(asked),
    search: { value: asked.search, onChange: (search: string) => setAsked({ search, offset: 0 }) },
    pager: { offset: asked.offset, onChange: (offset: number) => setAsked({ ...asked, offset }) },
  };
}
