import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

export const NARROWEST = {width: 320, height: 568};
const WIDEST = {width: 430, height: 932};

/** One simulated phone in a browser tab. */
export class Phone {
  page;

  constructor(page) {
    this.page = page;
  }

  /** Text on the screen that is in front. */
  text(text, options?) {
    return this.page.getByText(text, options).filter({visible: true});
  }

  heading(name) {
    return this.page.getByRole('heading', {name, exact: true});
  }

  /** A string must be the whole name; a pattern may match a part. */
  button(name) {
    return this.page.getByRole('button', {name, exact: true});
  }

  field(label) {
    return this.page.getByLabel(label, {exact: true}).filter({visible: true});
  }

  tap(name) {
    return this.button(name).click();
  }

  /** Taps a button of the open dialog. */
  answer(name) {
    const dialog = this.page.getByRole('dialog');
    return dialog.getByRole('button', {name, exact: true}).click();
  }

  choose(name) {
    return this.page.getByRole('radio', {name, exact: true}).click();
  }

  /** A tab of the tab bar, or one inside the screen. */
  openTab(name) {
    return this.page.getByRole('tab', {name, exact: true}).click();
  }

  openLink(url) {
    return this.page.evaluate(link => window.simulator.openLink(link), url);
  }

  /** Kills the app and opens it again. */
  async relaunch() {
    await this.page.reload();
    await this.page.waitForFunction(() => window.simulator);
  }

  /** Sets one of the simulator's switches, such as `isDiskFull`. */
  set(name, value) {
    return this.page.evaluate(
      change => window.simulator[change.name].set(change.value),
      {name, value},
    );
  }

  /** Reads one of the simulator's values, such as `notifications`. */
  read(name) {
    return this.page.evaluate(key => window.simulator[key].get(), name);
  }

  setOnline(isOnline) {
    return this.set('isOnline', isOnline);
  }

  async setPermissions(states) {
    await this.set('permissions', {
      ...(await this.read('permissions')),
      ...states,
    });
    await this.page.evaluate(() =>
      document.dispatchEvent(new Event('visibilitychange')),
    );
  }

  /** What the phone said, asked or opened, oldest first. */
  async outputs(kind) {
    const outputs = await this.read('outputs');
    return outputs
      .filter(output => output.kind === kind)
      .map(output => output.text)
      .reverse();
  }

  skipTime(durationMs) {
    return this.page.evaluate(ms => window.simulator.skip(ms), durationMs);
  }

  /** Walks, runs or cycles that far in no time, and then stands still. */
  travel(gait, distanceM) {
    return this.page.evaluate(
      trip => {
        const {athlete} = window.simulator;
        athlete.gait.set(trip.gait);
        const seconds = Math.round(trip.distanceM / athlete.speedMps);
        window.simulator.skip(seconds * 1000);
        athlete.gait.set('stand');
      },
      {gait, distanceM},
    );
  }

  /**
   * Fails on a serious accessibility finding. With SCREENSHOTS set to a folder,
   * also saves the screen there at the narrowest and the widest size.
   */
  async inspect(name) {
    if (process.env.SCREENSHOTS) {
      await this.saveScreenshots(`${process.env.SCREENSHOTS}/${name}`);
    }
    const {violations} = await new AxeBuilder({page: this.page})
      .setLegacyMode()
      .options({resultTypes: ['violations']})
      .exclude('#panel')
      .analyze();
    const findings = violations
      .filter(({impact}) => impact === 'serious' || impact === 'critical')
      .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.html}`));
    expect(findings, `accessibility of ${name}`).toEqual([]);
  }

  async saveScreenshots(stem) {
    const usual = this.page.viewportSize();
    for (const size of [NARROWEST, WIDEST]) {
      await this.resize(size);
      await this.page.screenshot({
        path: `${stem}-${size.width}.png`,
        style: '#panel {display: none}',
      });
    }
    await this.resize(usual);
  }

  async resize(size) {
    await this.page.setViewportSize(size);
    // Drawings learn their new size a few frames later.
    await this.page.evaluate(async () => {
      for (let frame = 0; frame < 6; frame++) {
        await new Promise(requestAnimationFrame);
      }
    });
  }
}
