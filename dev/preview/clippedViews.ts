/** A browser scrolls even a clipped view to reveal a focused input, which displaces an opening sheet. */
export function preventClippedViewScrolling() {
  function resetScrollOffset({ target }: Event) {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden") {
      target.scrollTop = 0;
    }
  }
  document.addEventListener("scroll", resetScrollOffset, { capture: true });
}
