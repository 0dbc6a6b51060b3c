import { act, renderHook } from 'expo-router/testing-library';
import { useStateAbout } from '@/ui/useStateAbout';

test('what a row has open is closed for the next message that it shows, and stays closed on return', () => {
  const { result, rerender } = renderHook((id: string) => useStateAbout(id, false), { initialProps: 'first' });
  act(() => result.current[1](true));
  rerender('first');
  expect(result.current[0]).toBe(true);
  rerender('second');
  expect(result.current[0]).toBe(false);
  rerender('first');
  expect(result.current[0]).toBe(false);
});
