import { BARS_SCRIPT } from '@/toolbox/web/barsScript';
import { SCROLLER_SCRIPT } from '@/toolbox/web/scrollerScript';
import type { Command } from '@/toolbox/web/types';

const WAITING_SCRIPT = `
const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const frame = () => Promise.race([new Promise(requestAnimationFrame), sleep(200)]);

// Fades and slides jump to their end; endless ones wait until the capture is over.
const stillAnimations = ({ undo }) => {
  for (const animation of document.getAnimations()) {
    if (animation.playState !== 'running' || animation.timeline !== document.timeline) continue;
    if (animation.playbackRate && animation.effect.getComputedTiming().endTime < Infinity) {
      animation.finish();
    } else {
      animation.pause();
      undo.push(() => animation.play());
    }
  }
};

const isLoading = (band) => {
  let loading = document.fonts.status === 'loading';
  for (const image of document.images) {
    if (image.complete || image.getClientRects().length === 0) continue;
    const rect = image.getBoundingClientRect();
    if (rect.left > innerWidth || rect.right < 0 || rect.bottom < band.top) continue;
    // Those of the next shot load meanwhile.
    if (rect.top < 2 * band.bottom) image.loading = 'eager';
    loading = loading || rect.top <= band.bottom;
  }
  return loading;
};

// Waits until nothing has changed for a moment, and longer at the end, where a feed adds more.
const waitForQuiet = async (state) => {
  const scroller = state.scroller || root;
  const started = Date.now();
  let changed = started;
  let last = '';
  while (Date.now() - started < 4000) {
    stillAnimations(state);
    const band = bandOf(scroller);
    const now = [positionOf(scroller), scroller.scrollHeight, band.top, band.bottom].join();
    if (isLoading(band) || now !== last) changed = Date.now();
    last = now;
    const atEnd = state.scroller && isAtEnd(state);
    if (Date.now() - changed >= (atEnd ? 1000 : 150)) return;
    await sleep(50);
  }
};
`;

/** Where the content in sight lies on the page, to tell later whether it has moved. */
const LANDMARKS_SCRIPT = `
const placeOf = (element, scroller) => {
  const { top, bottom } = element.getBoundingClientRect();
  const offset = positionOf(scroller) - bandOf(scroller).top;
  return { element, top: top + offset, bottom: bottom + offset };
};

const hasText = ({ childNodes }) =>
  Array.from(childNodes).some((node) => node.nodeType === 3 && node.data.trim());

const findLandmarks = (scroller, pinned) => {
  const band = bandOf(scroller);
  return everything(scroller)
    .filter((element) => element.childElementCount === 0 || hasText(element))
    .filter((element) => {
      const rect = element.getBoundingClientRect();
      return rect.height > 0 && crosses(rect, band) && !pinned.some((bar) => within(element, bar));
    })
    .map((element) => placeOf(element, scroller));
};

const haveShifted = (landmarks, scroller) => {
  const shared = landmarks.filter(({ bottom }) => bottom > positionOf(scroller));
  const judges = shared.length > 0 ? shared : landmarks;
  const left = judges.filter(({ element }) => element.getClientRects().length > 0);
  if (left.length === 0) return judges.length > 0;
  return left.some(({ element, top }) => Math.abs(placeOf(element, scroller).top - top) > 0.75);
};
`;

const COMMANDS_SCRIPT = `
const viewOf = (state, landmarks) => {
  const scroller = state.scroller || root;
  const { top, bottom } = bandOf(scroller);
  const remaining = Math.max(0, remainingOf(scroller));
  return {
    top: positionOf(scroller),
    remaining,
    width: visualViewport.width,
    density: density(),
    band: { top: top - visualViewport.offsetTop, height: bottom - top },
    scrolls: Boolean(state.scroller),
    atEnd: !state.scroller || isAtEnd(state),
    shifted: haveShifted(landmarks, scroller),
  };
};

const commands = {
  begin: () => {
    commands.end(window.longImageCapture);
    if (document.activeElement && document.activeElement.blur) document.activeElement.blur();
    const scroller = findScroller();
    const state = { scroller, first: true, undo: [], barUndo: [], earlier: [], landmarks: [] };
    window.longImageCapture = state;
    if (scroller) {
      const start = positionOf(scroller);
      state.undo.push(() => scrollTo(scroller, start));
      restyle(state.undo, scroller === root ? document.documentElement : scroller, {
        'scroll-behavior': 'auto',
        'scroll-padding-top': '0px',
        'scroll-snap-type': 'none',
        'scrollbar-color': 'transparent transparent',
      });
    }
    return commands.settle(state);
  },
  next: (state) => {
    state.first = false;
    state.earlier = state.landmarks;
    state.aim = state.shotAt + stepOf(state.scroller);
    scrollTo(state.scroller, state.aim);
    return commands.settle(state);
  },
  settle: async (state) => {
    const { scroller } = state;
    await waitForQuiet(state);
    if (state !== window.longImageCapture) return null;
    if (scroller) {
      const pinned = arrangeBars(state, isAtEnd(state));
      stillAnimations(state);
      await frame();
      await frame();
      state.landmarks = findLandmarks(scroller, pinned);
      state.shotAt = positionOf(scroller);
    }
    return viewOf(state, state.earlier);
  },
  check: (state) => viewOf(state, state.landmarks),
  end: (state) => {
    delete window.longImageCapture;
    if (state) [state.barUndo, state.undo].forEach(undoAll);
    return null;
  },
};
`;

/**
 * The script for one command, which posts `{ id, view }`, with a null view if it failed. It is text
 * because Hermes keeps no function's source, and ends in `true` because iOS wants a plain result.
 */
export const pageScript = (command: Command, id: string): string => `(() => {
${SCROLLER_SCRIPT}${BARS_SCRIPT}${WAITING_SCRIPT}${LANDMARKS_SCRIPT}${COMMANDS_SCRIPT}
const [command, id] = ${JSON.stringify([command, id])};
Promise.resolve()
  .then(() => commands[command](window.longImageCapture))
  .catch(() => null)
  .then((view) => window.ReactNativeWebView.postMessage(JSON.stringify({ id, view })));
})();
true;`;
