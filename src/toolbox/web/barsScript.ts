/**
 * Runs in the page: lets whatever stays put show once. A top bar is in the first shot and a bottom
 * bar in the last; sticky parts go back to their place in the text.
 */
export const BARS_SCRIPT = `
// Through the style object, since a page's security policy may forbid a style sheet.
const restyle = (undo, element, values) => {
  for (const [name, value] of Object.entries(values)) {
    const { style } = element;
    const was = [name, style.getPropertyValue(name), style.getPropertyPriority(name)];
    undo.push(() => style.setProperty(...was));
    style.setProperty(name, value, 'important');
  }
};
const undoAll = (undo) => undo.splice(0).reverse().forEach((step) => step());

const staysPut = (element, position, scroller) => {
  if (within(scroller, element)) return false;
  if (scroller !== root && !within(element, scroller))
    return position === 'fixed' || position === 'absolute';
  if (position !== 'fixed') return false;
  // A transformed ancestor carries its fixed parts along.
  for (let up = parentOf(element); up && up !== scroller; up = parentOf(up))
    if (css(up).transform !== 'none') return false;
  return true;
};

// A backdrop, or a wrapper that holds the page itself.
const isScenery = (element) =>
  shareOfScreen(element) > 0.9 &&
  (!isOnTop(element) || (element.innerText || '').length > document.body.innerText.length / 2);

// A clear sheet over the whole page, whose children are the bars.
const isLayer = (element) =>
  shareOfScreen(element) > 0.9 && css(element).pointerEvents === 'none' && css(element).zIndex > 0;

// Returns the parts that do not move with the page.
const arrangeBars = ({ scroller, barUndo, first }, last) => {
  undoAll(barUndo);
  const band = bandOf(scroller);
  const middle = (band.top + band.bottom) / 2;
  const pinned = [];
  const changes = [];
  for (const element of everything()) {
    const { position, top } = css(element);
    if (position === 'static' || position === 'relative' || !element.style) continue;
    if (position.endsWith('sticky')) {
      if (element === scroller || !within(element, scroller)) continue;
      if (first && top !== 'auto') pinned.push(element);
      else changes.push([element, { position: 'relative', top: 'auto', bottom: 'auto' }]);
    } else if (staysPut(element, position, scroller)) {
      pinned.push(element);
      for (const bar of isLayer(element) ? element.children : [element]) {
        const rect = bar.getBoundingClientRect();
        const shown = (first && rect.bottom <= middle) || (last && rect.top >= middle);
        const outside = scroller !== root && rect.height > 0 && !crosses(rect, band);
        if (!shown && !outside && !isScenery(bar)) changes.push([bar, { opacity: '0' }]);
      }
    }
  }
  for (const [element, values] of changes) restyle(barUndo, element, values);
  return pinned;
};
`;
