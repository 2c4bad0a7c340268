/** Runs in the page. Describes each layout defect of the open sheet, or else of the screen. */
export function findLayoutViolations({ keyboardId, minTargetSize, qrLabel }) {
  const TOLERANCE = 1;
  const CONTROL_SELECTOR = 'input, [role="button"], [role="radio"], [role="switch"], [role="tab"]';
  const root = document.querySelector('[role="dialog"]') ?? document.getElementById("root");

  function queryVisible(selector) {
    return [...root.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  }

  function getName(element) {
    return element.ariaLabel ?? element.textContent;
  }

  function isInsideAncestors(element) {
    const { left, right } = element.getBoundingClientRect();
    for (let parent = element.parentElement; root.contains(parent); parent = parent.parentElement) {
      const { display, overflowX } = getComputedStyle(parent);
      if (overflowX === "auto") return true;
      const bounds = parent.getBoundingClientRect();
      const isOutside = left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE;
      if (isOutside && display !== "contents") return false;
    }
    return true;
  }

  function isClipped({ scrollWidth, clientWidth, scrollHeight, clientHeight }) {
    // A font's ascent and descent may exceed its line height by a few pixels.
    return scrollWidth > clientWidth + TOLERANCE || scrollHeight > clientHeight + 6;
  }

  function findBrokenWords(element) {
    const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        return lineTops.size > 1 ? [word] : [];
      }),
    );
  }

  function isCovered(element) {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    const corners = [
      document.elementFromPoint(left + TOLERANCE, top + TOLERANCE),
      document.elementFromPoint(right - TOLERANCE, bottom - TOLERANCE),
    ];
    return !corners.every((corner) => element.contains(corner));
  }

  const texts = queryVisible(':not(input)[dir="auto"]');
  const controls = queryVisible(CONTROL_SELECTOR);
  return [
    ...[...texts, ...controls]
      .filter((element) => !isInsideAncestors(element))
      .map((element) => `overflows horizontally: ${getName(element)}`),
    ...texts.filter(isClipped).map((text) => `clipped text: ${getName(text)}`),
    ...[...texts, ...queryVisible("span")]
      .flatMap(findBrokenWords)
      .map((word) => `line break inside a word: ${word}`),
    ...controls
      .filter(
        ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minTargetSize,
      )
      .map((control) => `touch target under ${minTargetSize}: ${getName(control)}`),
    ...queryVisible(`[aria-label="${qrLabel}"], :has(#${keyboardId}) input`)
      .filter(isCovered)
      .map((element) => `covered or off the screen: ${getName(element)}`),
  ];
}
