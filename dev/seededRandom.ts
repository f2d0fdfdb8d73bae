/** Repeatable random numbers, by the Park–Miller generator. */
export function seededRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = ((seed + 1) * 2_654_435_761) % modulus;
  const between = (low: number, high: number) => {
    state = (state * 48_271) % modulus;
    return low + (high - low) * (state / modulus);
  };
  const normal = () =>
    Math.sqrt(-2 * Math.log(between(0, 1))) * Math.cos(between(0, 2 * Math.PI));
  const chance = (share: number) => between(0, 1) < share;
  const pick = <Item>(items: readonly Item[]) =>
    items[Math.floor(between(0, items.length))];
  return {between, normal, chance, pick};
}
