export const middleOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** A drag whose finger is still down. */
export const pull = async (page, locator, [byX, byY], holdMs = 0) => {
  const { x, y } = await middleOf(locator);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(x + byX, y + byY, { steps: 12 });
  await page.waitForTimeout(holdMs);
};

export const drag = async (page, ...move) => {
  await pull(page, ...move);
  await page.mouse.up();
};

/** Draws through points given in pixels of a canvas `breadth` wide, as the Editor first shows it. */
export const stroke = async (page, breadth, points) => {
  const MARGIN = 24;
  const box = await page.getByTestId('canvas').boundingBox();
  const zoom = (box.width - 2 * MARGIN) / breadth;
  const [first, ...rest] = points.map(([x, y]) => [
    box.x + MARGIN + x * zoom,
    box.y + MARGIN + y * zoom,
  ]);
  await page.mouse.move(...first);
  await page.mouse.down();
  for (const point of rest) await page.mouse.move(...point, { steps: 6 });
  await page.mouse.up();
};
