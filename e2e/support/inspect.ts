import fs from 'node:fs';
import type {AxeResults} from 'axe-core';
import type {Page} from 'playwright-core';
import sharp from 'sharp';

const AXE_SOURCE = fs.readFileSync(
  require.resolve('axe-core/axe.min.js'),
  'utf8',
);

/** What axe rates serious or critical, low contrast included. */
export async function axeFindings(
  page: Page,
): Promise<{findings: string[]; contrastsMeasured: number}> {
  await page.evaluate(`if (!window.axe) {${AXE_SOURCE}}`);
  const {violations, passes} = await page.evaluate<AxeResults>('axe.run()');
  return {
    findings: violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) =>
        nodes.map(({html}) => `${id}: ${html.slice(0, 200)}`),
      ),
    contrastsMeasured:
      passes.find(({id}) => id === 'color-contrast')?.nodes.length ?? 0,
  };
}

/** The brightness, from 0 to 255, of the screen's left edge, clear of photos. */
export async function edgeBrightness(page: Page): Promise<number> {
  const {height} = page.viewportSize()!;
  const strip = await page.screenshot({clip: {x: 0, y: 0, width: 4, height}});
  const {channels} = await sharp(strip).stats();
  return channels[1].mean;
}

/** Controls under 44 points, and text that is clipped or off the screen. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const faults: string[] = [];
    const shown = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter(element =>
        element.checkVisibility(),
      );
    for (const control of shown(
      'button, input, [role=tab], [role=radio], [role=checkbox], [role=switch]',
    )) {
      const {width, height} = control.getBoundingClientRect();
      if (Math.min(width, height) < 43.5) {
        faults.push(`small: ${control.ariaLabel ?? control.innerText}`);
      }
    }
    for (const text of shown('[dir=auto]:not([aria-hidden])')) {
      const {left, right} = text.getBoundingClientRect();
      const overflows =
        text.scrollWidth > text.clientWidth + 1 && text.tagName !== 'INPUT';
      if (overflows || left < -1 || right > window.innerWidth + 1) {
        faults.push(`cut off: ${text.innerText}`);
      }
    }
    return faults;
  });
}

/** Does to text what a phone's 200% setting does. Tab labels stop at 120%. */
export function doubleText(page: Page): Promise<void> {
  return page.evaluate(() => {
    const texts = document.querySelectorAll<HTMLElement>(
      '[dir=auto]:not([data-doubled])',
    );
    for (const text of texts) {
      const {fontSize, lineHeight, fontFamily} = getComputedStyle(text);
      if (!fontFamily.includes('Ionicons')) {
        const scale = text.closest('[role=tab]') ? 1.2 : 2;
        text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
        text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        text.dataset.doubled = '';
      }
    }
  });
}
