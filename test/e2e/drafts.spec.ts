import {newCircle} from './support/circle';
import {openPane} from './support/coach';
import {expect, test} from './support/fixtures';
import {storedOn} from './support/storage';
import {recordWorkout} from './support/workouts';

/** A draft is stored a moment after it changes. */
const expectStored = phone => expect.poll(() => storedOn(phone));

test('onboarding goes on where a kill cut it off', async ({
  newAthlete,
  openPhone,
}) => {
  const phone = await openPhone(await newAthlete({onboarded: false}));
  await phone.field('Your name').fill('Ana');
  await phone.tap('Next');
  await phone.choose('10K');
  await phone.tap('Next');
  await phone.field('Minutes a week').fill('75');
  await expectStored(phone).toMatch(/"minutes\\":\\"75/);

  await phone.relaunch();

  await expect(phone.field('Minutes a week')).toHaveValue('75');
  await phone.tap('Back');
  await expect(phone.page.getByRole('radio', {name: '10K'})).toBeChecked();
  await phone.tap('Back');
  await expect(phone.field('Your name')).toHaveValue('Ana');
});

test('typed text survives a kill, until it is sent, saved or discarded', async ({
  newAthlete,
  openPhone,
}) => {
  const [ana, ben] = await newCircle(newAthlete, 'Ben');
  const workoutId = await recordWorkout(ana);
  const phone = await openPhone(ana);
  const places = [
    {
      field: 'Message',
      open: () => openPane(phone, 'Coach'),
      finish: () => phone.tap('Send'),
    },
    {
      field: 'Message',
      open: () => phone.openLink(`stridekin://messages/${ben.id}`),
      finish: () => phone.tap('Send'),
    },
    {
      field: 'Caption',
      async open() {
        await phone.openTab('Stories');
        await phone.tap('Post a story');
      },
      async finish() {
        await phone.tap('Back');
        await phone.answer('Discard');
      },
    },
    {
      field: 'Notes',
      async open() {
        await phone.openLink(`stridekin://workout/${workoutId}`);
        await phone.tap(/Add a note|Half a thought/);
      },
      finish: () => phone.tap('Save'),
      saved: 'Half a thought',
    },
  ];

  async function reopen(open) {
    await phone.relaunch();
    await expect(phone.heading(/Ana/)).toBeVisible();
    await open();
  }

  const draft = /"(coach|\w+\/[\w-]*)\\":\\"Half a thought/;

  for (const {field, open, finish, saved = ''} of places) {
    await reopen(open);
    await phone.field(field).fill('Half a thought');
    await expectStored(phone).toMatch(draft);
    await reopen(open);
    await expect(phone.field(field)).toHaveValue('Half a thought');
    await finish();
    await expectStored(phone).not.toMatch(draft);
    await reopen(open);
    await expect(phone.field(field)).toHaveValue(saved);
  }
});
