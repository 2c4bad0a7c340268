/**
 * Runs in the page. Sizes every text as a phone with the system text size `fontScale` does.
 * react-native-web drops the props that control this, so they are read from React's tree.
 */
export function scaleText(fontScale) {
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input';

  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith("__reactFiber"));
    let props = {};
    let fiber = element[fiberKey]?.return;
    for (; fiber && typeof fiber.type !== "string"; fiber = fiber.return) {
      props = { ...fiber.memoizedProps, ...props };
    }
    return props;
  }

  function measureText(element) {
    const {
      allowFontScaling,
      maxFontSizeMultiplier,
      adjustsFontSizeToFit,
      minimumFontScale = 0,
    } = getTextProps(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale =
      allowFontScaling === false ? 1 : Math.min(fontScale, maxFontSizeMultiplier ?? Infinity);
    return {
      element,
      adjustsFontSizeToFit,
      fontSize: parseFloat(fontSize) * scale,
      minFontSize: parseFloat(fontSize) * scale * minimumFontScale,
      lineHeight: lineHeight === "normal" ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
  }

  function applySize({ element, fontSize, lineHeight }) {
    element.style.setProperty("--font-size", `${fontSize}px`);
    element.style.setProperty("--line-height", lineHeight);
    element.toggleAttribute("data-scaled", true);
  }

  function shrinkToFit(text) {
    const { element } = text;
    while (element.scrollWidth > element.clientWidth && text.fontSize > text.minFontSize) {
      text.fontSize -= 0.5;
      applySize(text);
    }
  }

  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`[data-scaled] {
    font-size: var(--font-size) !important;
    line-height: var(--line-height) !important;
  }`);
  document.adoptedStyleSheets.push(styleSheet);

  new MutationObserver(() => {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)];
    elements.forEach((element) => element.removeAttribute("data-scaled"));
    const texts = elements.map(measureText);
    texts.forEach(applySize);
    texts.filter((text) => text.adjustsFontSizeToFit).forEach(shrinkToFit);
  }).observe(document, { characterData: true, childList: true, subtree: true });
}
