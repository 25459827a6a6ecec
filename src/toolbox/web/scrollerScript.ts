/** Runs in the page: finds what scrolls, and measures and moves it. */
export const SCROLLER_SCRIPT = `
const root = document.scrollingElement || document.documentElement;
const css = (element) => getComputedStyle(element);
const parentOf = (element) => element.parentElement || element.getRootNode().host;
const within = (element, outer) =>
  Boolean(element) && (element === outer || within(parentOf(element), outer));
const everything = (from = document, found = []) => {
  for (const element of from.querySelectorAll('*')) {
    found.push(element);
    if (element.shadowRoot) everything(element.shadowRoot, found);
  }
  return found;
};

const rangeOf = (element) => element.scrollHeight - element.clientHeight;
const density = () => devicePixelRatio * visualViewport.scale;

// In the coordinates of getBoundingClientRect.
const bandOf = (element) => {
  const { offsetTop, height } = visualViewport;
  if (element === root) return { top: offsetTop, bottom: offsetTop + height };
  const top = element.getBoundingClientRect().top + element.clientTop;
  return {
    top: Math.max(top, offsetTop),
    bottom: Math.min(top + element.clientHeight, offsetTop + height),
  };
};
const crosses = (rect, band) => rect.bottom > band.top && rect.top < band.bottom;

const isOnTop = (element) => {
  const { left, width } = element.getBoundingClientRect();
  const { top, bottom } = bandOf(element);
  const hit = element.getRootNode().elementFromPoint(left + width / 2, (top + bottom) / 2);
  return within(hit, element);
};

const shareOfScreen = (element) => {
  const { left, right } = element.getBoundingClientRect();
  const { top, bottom } = bandOf(element);
  const width = Math.max(0, Math.min(right, innerWidth) - Math.max(left, 0));
  return (width / innerWidth) * ((bottom - top) / visualViewport.height);
};

// Null if the user could not scroll either. A script can move a locked page, but must not.
const findScroller = () => {
  const html = css(document.documentElement).overflowY;
  const overflow = html === 'visible' && document.body ? css(document.body).overflowY : html;
  const range = /hidden|clip/.test(overflow) ? 0 : root.scrollHeight - visualViewport.height;
  if (range > visualViewport.height / 4) return root;
  const rank = (element) => shareOfScreen(element) + (isOnTop(element) ? 1 : 0);
  const [inner] = everything()
    .filter((element) => element !== root && rangeOf(element) > Math.max(range, 1))
    .filter((element) => /auto|scroll/.test(css(element).overflowY))
    .filter((element) => css(element).visibility === 'visible' && shareOfScreen(element) > 0.3)
    .sort((a, b) => rank(b) - rank(a));
  return inner || (range > 1 ? root : null);
};

const positionOf = (element) => (element === root ? visualViewport.pageTop : element.scrollTop);

const remainingOf = (element) => {
  if (element === root) return root.scrollHeight - visualViewport.height - positionOf(root);
  // A reversed column, as chats use, counts up to 0.
  const reversed = css(element).flexDirection === 'column-reverse';
  return (reversed ? 0 : rangeOf(element)) - element.scrollTop;
};

// Heights are rounded, so a scroll that fell short may seem to have a pixel or two left.
const isAtEnd = ({ scroller, aim }) => remainingOf(scroller) < (positionOf(scroller) < aim - 1 ? 3 : 1);

const scrollTo = (element, top) => {
  const { pageLeft, offsetTop, height } = visualViewport;
  const zoomed = element === root && height < innerHeight - 1;
  element.scrollTo({ top: zoomed ? top - offsetTop : top, behavior: 'instant' });
  if (!zoomed || Math.abs(positionOf(root) - top) < 1) return;
  // Zoomed in, Chromium shows the last stretch only for an element that is scrolled into view.
  const target = document.documentElement.appendChild(document.createElement('div'));
  target.style.cssText = 'all: initial; position: absolute; width: 1px; height: 1px';
  target.style.left = pageLeft + 1 + 'px';
  target.style.top = Math.min(top, root.scrollHeight - height) + 'px';
  target.scrollIntoView({ block: 'start', inline: 'nearest', behavior: 'instant' });
  target.remove();
};

// Some engines scroll by whole CSS pixels, so a step is chosen that is whole in device pixels too.
const stepOf = (element) => {
  const { top, bottom } = bandOf(element);
  const most = Math.max(1, Math.floor((bottom - top) * 0.85));
  const error = (step) => Math.abs(step * density() - Math.round(step * density()));
  let best = most;
  for (let step = most; step > most * 0.92; step--) if (error(step) < error(best) - 0.001) best = step;
  return best;
};
`;
