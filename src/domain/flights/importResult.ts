export type ImportResult = {fileName: string} & (
  | {outcome: 'imported' | 'duplicate'; flightIds: string[]}
  /** `message` names the cause in the flyer's words. */
  | {outcome: 'refused'; message: string}
);

export interface ImportProgress {
  fileName: string;
  /** Zero-based. */
  fileIndex: number;
  fileCount: number;
  /** Progress over all files, from 0 to 1. */
  completedRatio: number;
}
