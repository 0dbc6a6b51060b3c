import { lazy, Suspense } from 'react';
import type { PhotoOptionsProps } from './PhotoOptions';
import type { ReportProps } from './ReportDialog';

// The feed and the threads offer these, and few people open them, so they are no part of the first download.

const Report = lazy(async () => ({ default: (await import('./dialogs')).ReportDialog }));
const Options = lazy(async () => ({ default: (await import('./dialogs')).PhotoOptions }));

export function ReportOnDemand(props: ReportProps) {
  return (
    <Suspense>
      <Report {...props} />
    </Suspense>
  );
}

export function PhotoOptionsOnDemand(props: PhotoOptionsProps) {
  return (
    <Suspense>
      <Options {...props} />
    </Suspense>
  );
}
