/** "1 week", "3 weeks". */
export function plural(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** "Ana", "Ana and Ben", "Ana, Ben and Cleo". */
export function listInWords(items: readonly string[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const isStorable = (character: string) =>
  character !== '\0' && !/^[\ud800-\udfff]$/.test(character);

/**
 * Typed or pasted text as it is stored: composed, trimmed, with plain line
 * ends, and without the NULs and half emoji that PostgreSQL refuses.
 */
export function cleanText(text: string): string {
  const storable = Array.from(text).filter(isStorable).join('');
  return storable.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

/** The length that limits and live counters go by: code points once cleaned. */
export function countCharacters(text: string): number {
  return Array.from(cleanText(text)).length;
}
