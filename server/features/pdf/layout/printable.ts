const OUTSIDE_THE_FONT =
  /[^\p{sc=Latin}\p{sc=Greek}\p{sc=Cyrillic}\p{Sc} -~\u00a1-\u036f\u2010-\u2027\u2030-\u205e]/gu;

/**
 * An athlete's text without the emoji that the font would draw as boxes. Text
 * in a script that it lacks gives way to `otherwise` as a whole.
 */
export function printable(typed: string, otherwise = ''): string {
  const text = typed.normalize('NFKC');
  const lost = text.match(OUTSIDE_THE_FONT)?.join('') ?? '';
  const kept = text.replace(OUTSIDE_THE_FONT, ' ').replace(/ +/g, ' ').trim();
  return /\p{Letter}/u.test(lost) || !kept ? otherwise : kept;
}
