import {DEMO_PEOPLE} from '../../dev/demo/people';
import {subscribe} from './support/coach';
import {expect, test} from './support/fixtures';
import {enlargeText, layoutFaults, setInRoboto} from './support/layout';
import {walkEveryScreen} from './support/navigation';
import {NARROWEST} from './support/Phone';

test.slow(() => true, 'Each test opens some sixty screens.');

/** Every other screen has to show that it is loading, or has failed to. */
const NEEDS_NO_READ = [
  'Training-tips',
  'Record-start',
  'WarningSigns',
  'Recording',
  'AddWorkout',
  'BackBy',
  'PairWatch',
  'MergeGuide',
  'EventForm',
  'JoinEvent',
  'PersonalDetails',
  'Settings',
  'PdfExport',
  'PdfPreview',
  'DataExport',
  'DeleteAccount',
  'Policy',
  'Sync',
];

/** Forms that cannot wait in the outbox. */
const NEEDS_CONNECTION = [
  'BackBy',
  'PairWatch',
  'EventForm',
  'JoinEvent',
  'PdfExport',
  'DataExport',
  'DeleteAccount',
];

const spinners = phone =>
  phone.page.getByRole('progressbar', {name: 'Loading'});

async function offersRetry(phone, title) {
  if (!NEEDS_NO_READ.includes(title)) {
    await expect(phone.button('Try again').first()).toBeVisible();
  }
  await expect(spinners(phone)).toHaveCount(0);
}

const STATES = {
  empty: {
    answerRead: route => route.continue(),
    async check(phone, title) {
      await expect(spinners(phone)).toHaveCount(0);
      // An image cannot tell a missing photo from a failed request.
      const retries = title === 'StoryPhoto' ? 1 : 0;
      await expect(phone.button('Try again')).toHaveCount(retries);
    },
  },
  loading: {
    answerRead() {},
    async check(phone, title) {
      if (!NEEDS_NO_READ.includes(title)) {
        await expect(spinners(phone).first()).toBeVisible();
      }
    },
  },
  error: {
    answerRead: route => route.fulfill({status: 408}),
    check: offersRetry,
  },
  offline: {
    answerRead() {},
    async check(phone, title) {
      await offersRetry(phone, title);
      if (NEEDS_CONNECTION.includes(title)) {
        await expect(phone.text('You are offline.')).toBeVisible();
      }
    },
  },
};

function neverTimeOut() {
  Object.defineProperty(XMLHttpRequest.prototype, 'timeout', {set() {}});
}

for (const [state, {answerRead, check}] of Object.entries(STATES)) {
  test(`every screen has its ${state} state`, async ({
    openPhone,
    newAthlete,
    signIn,
  }) => {
    const athlete = await newAthlete();
    await subscribe(athlete, 'pro');
    const phone = await openPhone();
    await phone.page.evaluate(neverTimeOut);
    await phone.page.route('**/api/**', route =>
      route.request().method() === 'GET' ? answerRead(route) : route.continue(),
    );
    await signIn(phone, athlete);
    if (state === 'offline') {
      await phone.setOnline(false);
      await phone.relaunch();
      await expect(phone.button(/^Offline/)).toBeVisible();
    }

    for await (const title of walkEveryScreen(phone, athlete)) {
      await test.step(title, async () => {
        await check(phone, title);
        await phone.inspect(`${state}/${title}`);
      });
    }
  });
}

async function withLongSurnames(route) {
  const response = await route.fetch();
  const isJson = response.headers()['content-type']?.includes('json');
  const body = isJson
    ? (await response.text()).replace(
        /([nN]ame":"[A-Z]\w+) [A-Z]\w+"/g,
        '$1 Featherstonehaugh"',
      )
    : undefined;
  await route.fulfill({response, body});
}

test('every screen of a full account fits the smallest phone at 130% text', async ({
  signIn,
  openPhone,
  newAthlete,
}) => {
  const {email, displayName} = DEMO_PEOPLE.ben;
  const athlete = await newAthlete({email, displayName});
  const phone = await openPhone();
  await phone.page.route('**/api/**', withLongSurnames);
  await signIn(phone, athlete);
  await phone.resize(NARROWEST);
  await setInRoboto(phone);

  for await (const title of walkEveryScreen(phone, athlete)) {
    await expect(spinners(phone).first()).not.toBeInViewport();
    await enlargeText(phone, 1.3);
    await phone.inspect(`large-text/${title}`);
    expect.soft(await layoutFaults(phone), title).toEqual([]);
  }
  await phone.page.unrouteAll({behavior: 'wait'});
});
