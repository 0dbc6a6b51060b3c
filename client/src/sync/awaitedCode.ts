import { ApiError } from '@classroom/contract/errors';
import { create } from 'zustand';
import { type Credentials, request } from './request';

export interface AwaitedCode {
  /** Rejects for a wrong code, and the sign-in goes on waiting. */
  submit(code: string): Promise<void>;
  cancel(): void;
}

/** Set while a sign-in, by whatever way, waits for its second factor. */
export const useAwaitedCode = create<AwaitedCode | null>(() => null);

export function askForCode(credentials: Credentials): Promise<void> {
  return new Promise<void>((resolve, reject) => {
    const awaited: AwaitedCode = {
      submit: (code) =>
        request(credentials, 'POST /api/sessions/current/second-factor', { body: { code } }).then(resolve),
      cancel: () => reject(new ApiError('second_factor_needed')),
    };
    useAwaitedCode.setState(awaited, true);
  }).finally(() => useAwaitedCode.setState(null, true));
}
