import { onDemand } from '@/ui/onDemand';

// The feed and the threads offer these, and few people open them, so they are no part of the first download.

export const ReportOnDemand = onDemand(async () => (await import('./dialogs')).ReportDialog);
export const PhotoOptionsOnDemand = onDemand(async () => (await import('./dialogs')).PhotoOptions);
