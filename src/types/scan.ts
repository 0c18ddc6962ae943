import type { Schemas } from './api';

export type Scan = Schemas['ScanDto'];
export type ScannedCard = Schemas['ScannedCardDto'];

/** The query of `GET /scans/card`. */
export interface ScannedCardQuery {
  refId: string;
  finish?: string;
  tier?: string;
}

/** One physical card of the scan stack. The device stores it in this shape. */
export interface StackEntry {
  /** Also the key of its frame in the ImageStore. */
  id: string;
  /** `chosen` means that the user picked the card. */
  status: 'pending' | 'matched' | 'unmatched' | 'chosen' | 'failed';
  idempotencyKey: string;
  /** Set once the server has the frame. */
  scanId: string | null;
  candidates: ScannedCard[];
  /** The tier that the slab's label gives, such as `PSA_10`. */
  slabTier: string | null;
  /** What the stack adds to the vault. Null unless `status` is `matched` or `chosen`. */
  card: ScannedCard | null;
  /** The newest market day when the cards were priced. Absent if unknown, as in release 1.0.0. */
  priceDate?: string;
  /** Why the server refused the frame. */
  refusal: Schemas['ErrorDto'] | null;
}

/** Why pending frames are not being identified. */
export type QueuePauseReason = 'connection' | 'limit';
