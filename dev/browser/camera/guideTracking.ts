// The share of a sample photo's height that its card or slab takes, with a margin.
const SUBJECT_HEIGHT_RATIO = 0.6;

/** Keeps the card of a sample photo inside the app's guide, as a hand would. Returns the cleanup. */
export function trackGuide(image: HTMLImageElement): () => void {
  const container = image.parentElement!;
  const guide = document.querySelector('[data-testid="card-guide"]')!;
  const observer = new ResizeObserver(() => {
    const guideRect = guide.getBoundingClientRect();
    const height = guideRect.height / SUBJECT_HEIGHT_RATIO;
    const guideTop = guideRect.top - container.getBoundingClientRect().top;
    image.style.height = `${height}px`;
    image.style.top = `${guideTop - (height - guideRect.height) / 2}px`;
  });
  observer.observe(guide);
  observer.observe(container);
  return () => observer.disconnect();
}
