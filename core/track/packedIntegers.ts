// Each character holds five bits of a number, lowest first. The second half of
// the alphabet says that more follow. No character needs escaping in JSON.
const ALPHABET =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const BASE = ALPHABET.length / 2;
const DIGITS = Array.from({length: 128}, (_, charCode) =>
  ALPHABET.indexOf(String.fromCharCode(charCode)),
);

export const MAX_PACKED_LENGTH = 10;
const MAX_WEIGHT = BASE ** (MAX_PACKED_LENGTH - 1);

/** Text that grows by single characters is slow to build and to read. */
const CHARACTERS_AT_ONCE = 1024;

// Codes 0, 1, 2, 3, 4… stand for unknown, 0, -1, 1, -2…
function toCode(value: number | null): number {
  if (value === null) {
    return 0;
  }
  return value < 0 ? -2 * value : 2 * value + 1;
}

function fromCode(code: number): number | null {
  if (code === 0) {
    return null;
  }
  return code % 2 === 0 ? -code / 2 : (code - 1) / 2;
}

/** Integers as text, one character each from -15 to 15. */
export function packIntegers(values: readonly (number | null)[]): string {
  const charCodes: number[] = [];
  let text = '';
  for (const value of values) {
    let code = toCode(value);
    while (code >= BASE) {
      const rest = Math.floor(code / BASE);
      charCodes.push(ALPHABET.charCodeAt(BASE + code - rest * BASE));
      code = rest;
    }
    charCodes.push(ALPHABET.charCodeAt(code));
    if (charCodes.length >= CHARACTERS_AT_ONCE) {
      text += String.fromCharCode(...charCodes.splice(0));
    }
  }
  return text + String.fromCharCode(...charCodes);
}

/** Null unless the text holds exactly `count` packed integers. */
export function unpackIntegers(
  text: string,
  count: number,
): (number | null)[] | null {
  const values: (number | null)[] = [];
  let code = 0;
  let weight = 1;
  for (let index = 0; index < text.length; index++) {
    const digit = DIGITS[text.charCodeAt(index)] ?? -1;
    if (digit < 0 || weight > MAX_WEIGHT || values.length === count) {
      return null;
    }
    code += (digit % BASE) * weight;
    weight *= BASE;
    if (digit < BASE) {
      values.push(fromCode(code));
      code = 0;
      weight = 1;
    }
  }
  return values.length === count ? values : null;
}
