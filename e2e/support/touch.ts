const MOVE_COUNT = 12;
const FRAME_MS = 16;
/** Lifting a moving finger starts a fling, during which Chromium suppresses the next tap. */
const RELEASE_DELAY_MS = 150;

/** Returns the point at the given fractions of an element's width and height, once it has stopped moving. */
export async function getPoint(locator, xFraction = 0.5, yFraction = 0.5) {
  const element = await locator.elementHandle();
  await element.waitForElementState('stable');
  const {x, y, width, height} = await element.boundingBox();
  return {x: x + width * xFraction, y: y + height * yFraction};
}

/** Moves one finger per `{from, to}` path with real touch events. */
export async function dragFingers(page, paths, {holdMs = 0} = {}) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = progress =>
    paths.map(({from, to}, id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  await page.waitForTimeout(holdMs);
  for (let moveIndex = 1; moveIndex <= MOVE_COUNT; moveIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(moveIndex / MOVE_COUNT),
    });
    await page.waitForTimeout(FRAME_MS);
  }
  await page.waitForTimeout(RELEASE_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await session.detach();
}

export function dragFinger(page, from, to, options) {
  return dragFingers(page, [{from, to}], options);
}
