import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { InputError } from './input-error';

/** Decodes UTF-8, or UTF-16 that starts with a byte order mark. */
export function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes, 'utf-8');
  if (text.includes('\ufffd') || text.includes('\0')) {
    throw new InputError('The file is not UTF-8 text. Save it as UTF-8.');
  }
  return text;
}
