import { type ComponentType, useEffect, useState } from 'react';

type OnDemand<Props> = ComponentType<Props> & {
  /** Fetches the code ahead of its first use. A failure is left for that use to meet. */
  preload(): void;
};

/**
 * A component whose code is no part of the web app's first download. Until that has come, it draws `Meanwhile`.
 * Not `lazy`, since React holds back whatever has suspended for 300 ms, even if the code was on the device.
 */
export function onDemand<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  Meanwhile?: ComponentType,
): OnDemand<Props> {
  let held: ComponentType<Props> | undefined;
  async function fetchCode(): Promise<ComponentType<Props>> {
    held ??= await load();
    return held;
  }

  function OnceLoaded(props: Props) {
    const [{ Loaded, failure }, setOutcome] = useState<{ Loaded?: typeof held; failure?: unknown }>({ Loaded: held });
    useEffect(() => {
      if (Loaded) return;
      fetchCode().then(
        (code) => setOutcome({ Loaded: code }),
        (reason: unknown) => setOutcome({ failure: reason }),
      );
    }, [Loaded]);
    if (failure) throw failure;
    return Loaded ? <Loaded {...props} /> : Meanwhile && <Meanwhile />;
  }

  return Object.assign(OnceLoaded, { preload: () => void fetchCode().catch(() => undefined) });
}
