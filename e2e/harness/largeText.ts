/**
 * Runs in the page, and doubles its text as a phone's largest setting would. A browser has no such
 * setting, so each text's own limit is read from the props that React keeps on its element.
 */
export const LARGE_TEXT = `{
  const scaleOf = (element) => {
    const own = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    for (let node = own?.return; node && typeof node.type !== 'string'; node = node.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = node.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(2, maxFontSizeMultiplier);
    }
    return 1;
  };
  const seen = new WeakSet();
  new MutationObserver(() => {
    for (const element of document.querySelectorAll('body *')) {
      const scale = seen.has(element) ? 1 : scaleOf(element);
      seen.add(element);
      if (scale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = parseFloat(fontSize) * scale + 'px';
      element.style.lineHeight = parseFloat(lineHeight) * scale + 'px';
    }
  }).observe(document, { childList: true, subtree: true });
}`;
