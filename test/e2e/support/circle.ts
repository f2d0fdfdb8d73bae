import {joinCircle} from '../../support/circle';
import {expect} from './fixtures';

const ALLOWED = {location: 'granted', notifications: 'granted'};

/** Ana, with these people in her circle. */
export async function newCircle(newAthlete, ...names) {
  const ana = await newAthlete({displayName: 'Ana'});
  const people = [ana];
  for (const displayName of names) {
    const member = await newAthlete({displayName});
    await joinCircle(ana, member);
    people.push(member);
  }
  return people;
}

export async function openOnCircle(openPhone, person) {
  const phone = await openPhone(person);
  await phone.setPermissions(ALLOWED);
  await phone.openTab('Circle');
  return phone;
}

export const openAllOnCircle = (openPhone, people) =>
  Promise.all(people.map(person => openOnCircle(openPhone, person)));

export const sosButton = phone => phone.button('SOS, hold for 3 seconds');

export const sharingSwitch = phone =>
  phone.page.getByRole('switch', {name: 'Share my live location'});

export async function holdSos(phone) {
  await sosButton(phone).hover();
  await phone.page.mouse.down();
  await expect(phone.heading('Your SOS')).toBeVisible();
  await phone.page.mouse.up();
}
