const DURATION_MS = 8000;

/** Shows what a phone's system UI would, as a banner at the top of the page. */
export function showSystemNotice(text: string, onClick?: () => void): void {
  const previousNotice = [...document.querySelectorAll('.system-notice')].at(
    -1,
  );
  const notice = document.body.appendChild(document.createElement('button'));
  notice.className = 'system-notice';
  notice.style.marginTop = `${previousNotice?.getBoundingClientRect().bottom ?? 0}px`;
  notice.textContent = text;
  notice.onclick = () => {
    notice.remove();
    onClick?.();
  };
  setTimeout(() => notice.remove(), DURATION_MS);
}
