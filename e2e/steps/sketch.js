// The Area Sketch, worked as a tiler works it. The steps down to `sketchRoom`
// use only names, so they run under Jest too.

const KEY_NAMES = {
  '.': 'point',
  ',': 'comma',
  '+': 'plus',
  '-': 'minus',
};

/** Presses the keypad's keys for a length such as 2.4 or '2400mm'. */
export const keyIn = async (phone, length) => {
  for (const key of String(length).match(/mm|cm|ft|in|\S/g)) {
    await phone.tap(KEY_NAMES[key] ?? key);
  }
};

/** Keys in lengths with Next between them, and Done after. null skips one. */
export const walkLengths = async (phone, lengths) => {
  for (const [i, length] of lengths.entries()) {
    if (length !== null) {
      await keyIn(phone, length);
    }
    await phone.tap(i < lengths.length - 1 ? 'Next' : 'Done');
  }
};

/** Drops a preset, such as 'Bath', and types its measures in the keypad's order. */
export const subtract = async (phone, preset, lengths = [null]) => {
  await phone.tap('Add');
  await phone.tap(preset);
  await walkLengths(phone, lengths);
  await phone.tap('Done');
};

export const saveArea = async phone => {
  await phone.tap('Save area');
  await phone.see(/ saved: /);
};

/** From Job Detail and back. With no options, a 4 × 3 m L of 11.00 m². */
export const sketchRoom = async (phone, options = {}) => {
  const {name, shape = 'L-shape', lengths = [4, 2, 1, 1]} = options;
  await phone.tap('Sketch an area');
  if (name) {
    await phone.tap(name);
  }
  await phone.tap(shape);
  await walkLengths(phone, lengths);
  await saveArea(phone);
};

const middleOf = ({x, y, width, height}) => {
  return {x: x + width / 2, y: y + height / 2};
};

/** Touches on the canvas. Points are on the page, and `at(x, y)` is from the canvas's top left. */
export const fingersOn = async ({page, context}) => {
  const canvas = page.getByTestId('sketch-canvas');
  // The drawing is fitted again a moment after the panel beneath it changes height.
  const fitted = async () => {
    await page.waitForFunction(() => {
      const box = document.querySelector('[data-testid="sketch-canvas"]');
      const paper = box?.querySelector('svg');
      // The paper's margin is the part of its viewBox above zero.
      const height = paper?.clientHeight + 2 * paper?.viewBox.baseVal.y;
      return box && Math.abs(box.clientHeight - height) <= 1;
    });
    return canvas.boundingBox();
  };
  const origin = await fitted();
  const devTools = await context.newCDPSession(page);
  const touch = (type, points) =>
    devTools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({...point, id})),
    });
  const frame = () => page.evaluate(() => new Promise(requestAnimationFrame));
  const slide = async (starts, ends, steps = 6) => {
    await touch('touchStart', starts);
    for (let step = 1; step <= steps; step++) {
      const share = step / steps;
      await touch(
        'touchMove',
        starts.map(({x, y}, i) => ({
          x: x + (ends[i].x - x) * share,
          y: y + (ends[i].y - y) * share,
        })),
      );
      await frame();
    }
  };
  const lift = async () => {
    await touch('touchEnd', []);
    await frame();
  };
  const at = (x, y) => ({x: origin.x + x, y: origin.y + y});
  const tap = async ({x, y}) => {
    await page.touchscreen.tap(x, y);
    await frame();
  };
  return {
    at,
    tap,
    touch,
    lift,
    /** Leaves the finger down. */
    hold: (from, to) => slide([from], [to]),
    drag: (from, to) => slide([from], [to]).then(lift),
    pinch: (starts, ends) => slide(starts, ends).then(lift),
    /** Taps each `[x, y]`, then the first again to close the shape. */
    trace: async corners => {
      for (const [x, y] of [...corners, corners[0]]) {
        await tap(at(x, y));
      }
    },
    /** The middle of a label, by its key, such as 'edge:1' or 'name:1'. */
    label: async key => {
      await fitted();
      return middleOf(await page.getByTestId(`label-${key}`).boundingBox());
    },
    /** The outline's corners as they are drawn now, A first. */
    corners: async () => {
      const box = await fitted();
      const path = await page.getByTestId('sketch-outline').getAttribute('d');
      return [...path.matchAll(/([-\d.]+) ([-\d.]+)/g)].map(([, x, y]) => ({
        x: box.x + Number(x),
        y: box.y + Number(y),
      }));
    },
  };
};
