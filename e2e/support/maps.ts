import type {Phone} from './Phone';

export const MAP_KEY = 'test-key';

/** Where the build holds its key, which is empty in the build under test. */
const EMPTY_KEY = /("GOOGLE_MAPS_KEY",[^;]*;const \w+=)(''|"")/;

/**
 * Reloads the app as it is built with a map key, and answers in Google's place.
 * The list grows by each map that the app asks for.
 */
export async function withMap({page}: Phone): Promise<URL[]> {
  const asked: URL[] = [];
  await page.route('https://www.google.com/**', route => {
    asked.push(new URL(route.request().url()));
    return route.fulfill({contentType: 'text/html', body: '<p>A map</p>'});
  });
  await page.route('**/js/web/index*.js', async route => {
    const code = await (await route.fetch()).text();
    expect(EMPTY_KEY.test(code)).toBe(true);
    await route.fulfill({
      contentType: 'text/javascript',
      body: code.replace(EMPTY_KEY, `$1'${MAP_KEY}'`),
    });
  });
  await page.reload();
  return asked;
}
