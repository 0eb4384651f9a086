import type { Page } from '@playwright/test';

/**
 * Multiplies every font size and line height on the page by `fontScale`, as a phone's text size
 * setting does. Icons and SVG text keep their size, as on a phone. Returns a function that undoes it.
 */
export async function scaleText(page: Page, fontScale: number): Promise<() => Promise<void>> {
  const animations = await page.evaluateHandle((scale) => {
    const elements = document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea');
    // All sizes are read before any changes, because nested text inherits its size.
    const scaledTexts = [...elements].flatMap((element) => {
      const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
      if (/material/i.test(fontFamily)) return [];
      const style = {
        fontSize: `${parseFloat(fontSize) * scale}px`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
      };
      return [{ element, style }];
    });
    // An animation overrides a style without changing the `style` attribute, which React owns.
    return scaledTexts.map(({ element, style }) => element.animate(style, { fill: 'forwards' }));
  }, fontScale);
  return () => animations.evaluate((list) => list.forEach((animation) => animation.cancel()));
}
