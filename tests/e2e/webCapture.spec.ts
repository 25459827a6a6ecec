import sharp from 'sharp';
import {
  captureIn,
  differingRows,
  exportCapture,
  expectWholePage,
  lines,
  open,
} from '../support/capturedPage';
import { decode } from '../support/screenshots';
import { button, expect, test } from './harness';

const BARS = `<header>Header</header>${lines(50)}<footer>Footer</footer><aside>+</aside>`;
const BAR_STYLE = `
  body { position: relative; padding-bottom: 56px }
  header { position: sticky; top: 0; height: 64px; background: navy; color: white }
  footer { position: fixed; inset: auto 0 0; height: 56px; background: maroon; transition: all 1s }
  aside { position: fixed; right: 16px; bottom: 160px; padding: 16px; background: green }`;
const BARS_ONCE = 'footer, aside { position: absolute; transition: none }';

test('the web build says that capture needs the phone app', async ({
  page,
}) => {
  await page.goto('/');
  await button(page, /New from web page/).click();
  await expect(page.getByText('Web capture needs the phone app')).toBeVisible();
  await button(page, 'Back to projects').click();
  await expect(page.getByText('No projects yet')).toBeVisible();
});

test.describe('in a phone browser', () => {
  test.use({
    viewport: { width: 360, height: 600 },
    isMobile: true,
    deviceScaleFactor: 2,
  });

  test('a plain page, with a short last step', async ({ page }) => {
    await open(page, lines(42));
    const capture = await captureIn(page);
    expect(capture.taken.map(({ view }) => view.top)).toEqual([
      0, 510, 1020, 1080,
    ]);
    expect(capture.progress).toEqual([...capture.progress].sort());
    expect(capture.progress.at(-1)).toBe(1);
    await expectWholePage(page, capture);
  });

  test('a sticky header, a fixed footer and a floating button show once', async ({
    page,
  }) => {
    await open(page, BARS, BAR_STYLE);
    await expectWholePage(page, await captureIn(page), { flatten: BARS_ONCE });
  });

  test('fixed bars show once on a page that barely scrolls', async ({
    page,
  }) => {
    await open(
      page,
      BARS.replace(lines(50), lines(14)),
      `${BAR_STYLE} header { position: fixed; width: 100% } body { padding-top: 8px }`,
    );
    await expectWholePage(page, await captureIn(page), { flatten: BARS_ONCE });
  });

  test('a bar on a clear layer shows once, and a backdrop stays', async ({
    page,
  }) => {
    await open(
      page,
      `<div id="backdrop"></div>${lines(40)}<div id="layer"><footer>Cookies</footer></div>`,
      `body { position: relative } p { width: 50% }
       div { position: fixed; inset: 0 }
       #backdrop { z-index: -1; background: gold }
       #layer { z-index: 9; pointer-events: none }
       footer { position: absolute; inset: auto 0 0; height: 120px; background: maroon }`,
    );
    await expectWholePage(page, await captureIn(page), {
      flatten: 'div { position: absolute }',
    });
  });

  test('a start from mid-page, to which the page returns', async ({ page }) => {
    await open(page, lines(50));
    await page.evaluate('scrollTo(0, 333)');
    const capture = await captureIn(page);
    expect(await page.evaluate('scrollY')).toBe(333);
    await expectWholePage(page, capture, { from: 666 });
  });

  test('lazy images of unknown size are waited for', async ({ page }) => {
    const create = { width: 720, height: 400, channels: 3, background: 'teal' };
    const body = await sharp({ create }).png().toBuffer();
    await page.route('**/*.png', (route) =>
      setTimeout(() => route.fulfill({ body }), 400),
    );
    const parts = [0, 1, 2, 3].map(
      (part) => `${lines(11, part * 11)}<img data-src="/${part}.png">`,
    );
    await open(
      page,
      `${parts.join('')}<img loading="lazy" src="/last.png"><script>
        const watcher = new IntersectionObserver((entries) => {
          for (const { target, isIntersecting } of entries)
            if (isIntersecting && !target.src) target.src = target.dataset.src;
        });
        document.querySelectorAll('[data-src]').forEach((image) => watcher.observe(image));
      </script>`,
    );
    await expectWholePage(page, await captureIn(page));
    expect(await page.evaluate('document.body.offsetHeight')).toBe(
      44 * 40 + 5 * 200,
    );
  });

  test('smooth and snapping scrolling', async ({ page }) => {
    await open(
      page,
      lines(50),
      'html { scroll-behavior: smooth; scroll-snap-type: y mandatory } p:nth-of-type(16n + 1) { scroll-snap-align: start }',
    );
    await expectWholePage(page, await captureIn(page));
  });

  test('an inner scroller between two bars', async ({ page }) => {
    await open(
      page,
      `<div><header>Header</header><main>${lines(45)}</main><footer>Footer</footer><aside>+</aside></div>`,
      `div { position: fixed; inset: 0; display: flex; flex-direction: column }
       header, footer { flex: none; height: 72px; background: gold }
       main { overflow-y: auto }
       aside { position: absolute; right: 16px; bottom: 160px; padding: 16px; background: green }`,
    );
    const capture = await captureIn(page);
    expect(capture.plan.bars).toEqual({ start: 144, end: 144 });
    await expectWholePage(page, capture, {
      flatten: 'div { position: relative }',
    });
  });

  test('a page that is zoomed in is followed to its end', async ({ page }) => {
    await open(page, lines(30));
    const browser = await page.context().newCDPSession(page);
    await browser.send('Emulation.setPageScaleFactor', {
      pageScaleFactor: 1.5,
    });
    const capture = await captureIn(page);
    expect(capture.ending).toBe('complete');
    expect(capture.seams).toEqual(['matched', 'matched', 'matched']);
    const long = await exportCapture(capture, test.info().outputPath('shots'));
    expect(long.height).toBe(30 * 40 * 3);
  });

  test('content that arrives above marks its seam, and only that one', async ({
    page,
  }) => {
    await open(
      page,
      `${lines(60)}<script>
        addEventListener('scroll', () => document.body.insertAdjacentHTML('afterbegin', '${lines(1, 99)}'), { once: true });
      </script>`,
    );
    const { seams, plan } = await captureIn(page);
    expect(seams).toEqual(['doubtful', 'matched', 'matched', 'matched']);
    expect(plan.cuts[1]).toMatchObject({ trimStart: 0, overlap: 0 });
  });

  test('a shot during which the page moves is taken again', async ({
    page,
  }) => {
    await open(page, lines(42));
    const capture = await captureIn(page, async (count) => {
      if (count === 2) await page.evaluate('scrollBy(0, -37)');
    });
    await expectWholePage(page, capture);
  });

  test('Stop keeps what was taken, and shows the bars again', async ({
    page,
  }) => {
    await open(page, BARS, BAR_STYLE);
    const { ending, seams } = await captureIn(page, async (count, stop) => {
      if (count === 2) stop.abort();
    });
    expect([ending, seams]).toEqual(['stopped', ['matched']]);
    await expect(page.locator('footer')).toHaveCSS('opacity', '1');
    await expect(page.locator('header')).toHaveCSS('position', 'sticky');
  });

  for (const [name, body, style] of [
    ['is locked', lines(50), 'body { overflow: hidden }'],
    ['fits the screen', lines(3), ''],
    [
      'jumps back',
      `${lines(50)}<script>onscroll = () => scrollTo(0, 0)</script>`,
      '',
    ],
  ])
    test(`a page that ${name} gives the visible area`, async ({ page }) => {
      await open(page, body, style);
      const visible = await page.screenshot();
      const { ending, taken } = await captureIn(page);
      expect(ending).toBe('blocked');
      expect(taken.map(({ shot }) => shot.png.equals(visible))).toEqual([true]);
    });
});

test.describe('at a fractional pixel ratio', () => {
  test.use({
    viewport: { width: 412, height: 600 },
    isMobile: true,
    deviceScaleFactor: 2.625,
  });

  test('no row is lost or doubled', async ({ page }) => {
    await open(page, BARS, BAR_STYLE);
    await expectWholePage(page, await captureIn(page), { flatten: BARS_ONCE });
  });
});

test.describe('on a small screen', () => {
  test.use({ viewport: { width: 240, height: 320 }, isMobile: true });

  test('an endless page ends at 40 shots', async ({ page }) => {
    await open(
      page,
      `${lines(20)}<script>
        const lines = ${lines};
        let waiting;
        onscroll = () => {
          if (scrollY + innerHeight < document.body.offsetHeight - 1 || waiting) return;
          waiting = setTimeout(() => {
            document.body.insertAdjacentHTML('beforeend', lines(90, document.querySelectorAll('p').length));
            waiting = null;
          }, 300);
        };
      </script>`,
    );
    const capture = await captureIn(page);
    expect(capture.ending).toBe('limit');
    expect(capture.seams).toEqual(Array(39).fill('matched'));
    const long = await exportCapture(capture, test.info().outputPath('shots'));
    expect(long.height).toBe(capture.taken[39].view.top + 320);
    expect(
      differingRows(
        long,
        await decode(await page.screenshot({ fullPage: true })),
      ),
    ).toEqual([]);
  });
});
