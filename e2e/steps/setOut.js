// Setting tiles out as a tiler does it.
const DRAG_STEPS = 5;

/** On the set-out screen: slides a finger over the drawing by `x` and `y` points. */
export const dragTiles = async ({context, page}, {x, y}) => {
  const box = await page.getByRole('img', {name: /^Tiles on /}).boundingBox();
  const devTools = await context.newCDPSession(page);
  const touch = (type, touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  for (let step = 0; step <= DRAG_STEPS; step++) {
    await touch(step === 0 ? 'touchStart' : 'touchMove', [
      {
        x: box.x + box.width / 2 + (x * step) / DRAG_STEPS,
        y: box.y + box.height / 2 + (y * step) / DRAG_STEPS,
      },
    ]);
  }
  await touch('touchEnd', []);
};
