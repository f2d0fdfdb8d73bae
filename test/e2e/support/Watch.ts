import {expect} from '@playwright/test';
import {Phone} from './Phone';

/** The lines of text that reach past the round glass. Runs in the page. */
function textCutByCircle(frame) {
  const glass = frame.getBoundingClientRect();
  const radius = glass.width / 2;
  const isOutside = (x, y) =>
    Math.hypot(x - glass.x - radius, y - glass.y - radius) > radius;
  const isCut = ({left, right, top, bottom}) =>
    [left, right].some(x => isOutside(x, top) || isOutside(x, bottom));

  const cut = [];
  const texts = document.createTreeWalker(frame, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const range = document.createRange();
    range.selectNode(texts.currentNode);
    if ([...range.getClientRects()].some(isCut)) {
      cut.push(texts.currentNode.textContent);
    }
  }
  return cut;
}

/** The simulated watch, in a tab beside a phone. It is steered like one. */
export class Watch extends Phone {
  static async beside(phone) {
    const watch = new Watch(await phone.page.context().newPage());
    await watch.page.goto('/watch.html');
    await expect(watch.heading('Pair your watch')).toBeVisible();
    await watch.travel('walk', 0);
    return watch;
  }

  code() {
    return this.text(/^\d{4} \d{4}$/).innerText();
  }

  async pairWith(phone) {
    await phone.openLink('stridekin://connections');
    await phone.tap('Pair a watch');
    await phone.field('Code on the watch').fill(await this.code());
    await phone.tap('Pair');
    await this.tap('OK');
  }

  async start(name) {
    while (!(await this.heading(name).isVisible())) {
      await this.tap('Next workout');
    }
    await this.tap(`Start ${name.toLowerCase()}`);
    await expect(this.button('Pause')).toBeVisible();
  }

  async finish() {
    await this.tap('Pause');
    await this.tap('Finish');
    await expect(this.button('Done')).toBeVisible();
  }

  async inspect(name) {
    await super.inspect(name);
    const cut = await this.page.locator('#watch').evaluate(textCutByCircle);
    expect.soft(cut, `text cut by the circle on ${name}`).toEqual([]);
  }

  saveScreenshots(stem) {
    return this.page.locator('#watch').screenshot({path: `${stem}.png`});
  }
}

/** The athlete's phone, with a watch paired to it. */
export async function wearWatch(athlete, openPhone) {
  const phone = await openPhone(athlete);
  const watch = await Watch.beside(phone);
  await watch.pairWith(phone);
  return {phone, watch};
}
