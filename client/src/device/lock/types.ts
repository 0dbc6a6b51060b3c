export interface Biometrics {
  /** Whether a face or a fingerprint is set up on this device. */
  isEnrolled(): Promise<boolean>;
  /** Shows the system's prompt, which offers the passcode too. It needs no network. */
  verify(prompt: string): Promise<boolean>;
}
