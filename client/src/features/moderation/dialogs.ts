// One file to load on demand: what two such files share would go into the first download.
export { PhotoOptions } from './PhotoOptions';
export { ReportDialog } from './ReportDialog';
