import {expect, test} from './support/fixtures';

/** Each screen that stands on a read: its link, and the tab inside it. */
const SCREENS = [
  ['home'],
  ['training'],
  ['training', 'Coach'],
  ['training', 'Yoga'],
  ['record', 'History'],
  ['stories'],
  ['circle'],
  ['profile'],
  ['inbox'],
  ['people'],
  ['studio'],
  ['events'],
  ['progress'],
  ['connections'],
  ['subscription'],
];

const spinners = phone =>
  phone.page.getByRole('progressbar', {name: 'Loading'});

async function offersRetry(phone) {
  await expect.soft(phone.button('Try again').first()).toBeVisible();
  await expect.soft(spinners(phone)).toHaveCount(0);
}

const STATES = {
  empty: {
    answerRead: route => route.continue(),
    async check(phone) {
      await expect.soft(spinners(phone)).toHaveCount(0);
      await expect.soft(phone.button('Try again')).toHaveCount(0);
    },
  },
  loading: {
    answerRead() {},
    check: phone => expect.soft(spinners(phone).first()).toBeVisible(),
  },
  error: {
    answerRead: route => route.fulfill({status: 408}),
    check: offersRetry,
  },
  offline: {answerRead() {}, check: offersRetry},
};

for (const [state, {answerRead, check}] of Object.entries(STATES)) {
  test(`every screen has its ${state} state`, async ({
    openPhone,
    newAthlete,
    signIn,
  }) => {
    const phone = await openPhone();
    await phone.page.route('**/api/**', route =>
      route.request().method() === 'GET' ? answerRead(route) : route.continue(),
    );
    await signIn(phone, await newAthlete());
    if (state === 'offline') {
      await phone.setOnline(false);
      await phone.relaunch();
      await expect(phone.button(/^Offline/)).toBeVisible();
    }

    for (const [link, tab] of SCREENS) {
      const name = tab?.toLowerCase() ?? link;
      await test.step(name, async () => {
        await phone.openLink(`stridekin://${link}`);
        if (tab) {
          await phone.openTab(tab);
        }
        await check(phone);
        await phone.inspect(`${state}-${name}`);
      });
    }
  });
}
