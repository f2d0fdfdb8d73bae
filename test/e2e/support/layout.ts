import {readFile} from 'node:fs/promises';

const ROBOTO =
  require.resolve('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2');

/** What fits depends on the typeface, which must not be whatever is installed. */
export async function setInRoboto({page}) {
  const source = `data:font/woff2;base64,${await readFile(ROBOTO, 'base64')}`;
  await page.addStyleTag({
    content: `
      @font-face {font-family: Phone; font-weight: 100 900; src: url(${source})}
      body [dir=auto] {font-family: Phone}`,
  });
  await page.evaluate(() => document.fonts.load('1em Phone'));
}

/** Scales what is on screen as a phone's setting would; the browser has none. */
export function enlargeText(phone, factor) {
  const texts = phone.page.locator(
    'body > :not(#panel) [dir=auto]:not([data-enlarged])',
  );
  return texts.evaluateAll((elements, wanted) => {
    for (const element of elements) {
      const key = Object.keys(element).find(name =>
        name.includes('reactFiber'),
      );
      // React Native's Text is the nearest component that takes a style.
      let text = element[key].return;
      while (!text.memoizedProps.style) {
        text = text.return;
      }
      const {allowFontScaling = true, maxFontSizeMultiplier = wanted} =
        text.memoizedProps;
      const scale = allowFontScaling
        ? Math.min(wanted, maxFontSizeMultiplier)
        : 1;
      const {fontSize, lineHeight} = getComputedStyle(element);
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
      element.dataset.enlarged = '';
    }
  }, factor);
}

/** Words that are split or off the side, and controls too small for a thumb. */
export function layoutFaults(phone) {
  return phone.page.evaluate(() => {
    const TOUCH_SIZE = 44;
    const shown = selector =>
      [
        ...document.querySelectorAll(`body > :not(#panel) :is(${selector})`),
      ].filter(
        each => each.checkVisibility() && !each.closest('[aria-hidden=true]'),
      );
    const scrollsSideways = element =>
      element &&
      (getComputedStyle(element).overflowX === 'auto' ||
        scrollsSideways(element.parentElement));

    function wordFaults(node) {
      return [...node.data.matchAll(/[\p{L}\d]+/gu)].flatMap(
        ({0: word, index}) => {
          const range = new Range();
          range.setStart(node, index);
          range.setEnd(node, index + word.length);
          const boxes = [...range.getClientRects()];
          if (boxes.some(({top}) => top !== boxes[0].top)) {
            return `"${word}" is split`;
          }
          const isOff = boxes.some(
            box => box.left < 0 || box.right > innerWidth,
          );
          return isOff && !scrollsSideways(node.parentElement)
            ? `"${word}" is off the screen`
            : [];
        },
      );
    }

    function sizeFaults(control) {
      const {width, height} = control.getBoundingClientRect();
      const name = control.ariaLabel ?? control.textContent;
      // Seven days of a month grid cannot each have a thumb's width.
      const isDay = /^\d+ \w+:/.test(name);
      return Math.round(isDay ? height : Math.min(width, height)) < TOUCH_SIZE
        ? `"${name}" is ${Math.round(width)} by ${Math.round(height)}`
        : [];
    }

    const texts = shown('[dir=auto], [dir=auto] span')
      .filter(text => getComputedStyle(text).textOverflow !== 'ellipsis')
      .flatMap(element => [...element.childNodes])
      .filter(node => node instanceof Text);
    const controls = shown(
      '[role=button], [role=tab], [role=radio], [role=checkbox]',
    );
    return [...texts.flatMap(wordFaults), ...controls.flatMap(sizeFaults)];
  });
}
