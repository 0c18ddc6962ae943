import { type Recognition, SURE_CONFIDENCE } from '../recognition/recognition';

export const SCAN_STATUSES = [
  'queued',
  'processing',
  'matched',
  'unmatched',
  'failed',
] as const;
export type ScanStatus = (typeof SCAN_STATUSES)[number];

export function isPendingStatus(status: string): boolean {
  return status === 'queued' || status === 'processing';
}

/** `recognition` is null if the recogniser failed. */
export function getFinalStatus(recognition: Recognition | null): ScanStatus {
  if (!recognition) {
    return 'failed';
  }
  const bestConfidence = recognition.candidates[0]?.confidence ?? 0;
  return bestConfidence >= SURE_CONFIDENCE ? 'matched' : 'unmatched';
}
