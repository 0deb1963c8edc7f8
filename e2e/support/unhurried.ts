/**
 * Runs in the page. A script clicks sooner than any hand can aim, so the app
 * would take two clicks on one spot for a double tap. This dates each of them a
 * second after the last. Touches and `dblclick` keep their real gaps.
 */
export const UNHURRIED_CLICKS = `{
  let pauses = 0;
  document.addEventListener('click', event => {
    if (event.pointerType === 'mouse' && event.detail === 1) {
      pauses += 1000;
    }
    Object.defineProperty(event, 'timeStamp', {value: event.timeStamp + pauses});
  }, true);
}`;
