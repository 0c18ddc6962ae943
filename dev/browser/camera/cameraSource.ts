import { API_URL } from '../devApi';

const SAMPLE_INDEX_KEY = 'foilworth/sampleIndex';

// A full-art card, a slab, several finishes, other languages, and a card with no reference image.
const SAMPLE_URLS = [
  'en:fw01-023',
  'en:fw02-026?grade=10',
  'de:fw01-015',
  'en:fw01-010',
  'fr:fw03-024',
  'en:fw01-003?grade=9',
  'en:fw02-014',
  'en:fw01-006',
].map(path => `${API_URL}/dev/sample-photos/${path}`);

const listeners = new Set<() => void>();
// -1 until a sample is chosen. The choice lasts across reloads of the tab.
let sampleIndex = Number(sessionStorage.getItem(SAMPLE_INDEX_KEY) ?? -1);
let imageUrl: string | null = SAMPLE_URLS[sampleIndex] ?? null;

/** Returns the URL of the still image that the camera shows, or null for the webcam. */
export function getImageUrl(): string | null {
  return imageUrl;
}

export function getNextSampleUrl(): string {
  return SAMPLE_URLS[(sampleIndex + 1) % SAMPLE_URLS.length];
}

export function isSampleUrl(url: string | null): boolean {
  return url !== null && SAMPLE_URLS.includes(url);
}

export function subscribeToSource(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function setImageUrl(url: string | null): void {
  const isPermissionAffected = imageUrl === null || url === null;
  imageUrl = url;
  listeners.forEach(listener => listener());
  if (isPermissionAffected) {
    // As on a return from a phone's settings, this makes the app check its permission again.
    document.dispatchEvent(new Event('visibilitychange'));
  }
}

export function showNextSample(): void {
  sampleIndex = (sampleIndex + 1) % SAMPLE_URLS.length;
  sessionStorage.setItem(SAMPLE_INDEX_KEY, String(sampleIndex));
  setImageUrl(SAMPLE_URLS[sampleIndex]);
}

export function showWebcam(): void {
  sessionStorage.removeItem(SAMPLE_INDEX_KEY);
  setImageUrl(null);
}
