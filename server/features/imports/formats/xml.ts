import {SaxesParser} from 'saxes';
import {cutShort, damaged, unknownFormat} from '../Refusal';
import type {Recording} from './recording';

/**
 * Gathers recordings from a stream of elements. Names come in lower case and
 * without their prefix, since every maker chooses its own.
 */
export interface XmlFormat {
  open(name: string, attributes: Record<string, string>): void;
  close(name: string, text: string, parent: string | undefined): void;
  finish(): Recording[];
}

const DEEPEST_NESTING = 50;

const plainName = (name: string) =>
  name.slice(name.indexOf(':') + 1).toLowerCase();

/** Reads a document in the format that `formatOf` finds for its root element. */
export function readXml(
  document: string,
  formatOf: (root: string) => XmlFormat,
): Recording[] {
  const parser = new SaxesParser();
  const path: string[] = [];
  let format: XmlFormat | undefined;
  let text = '';

  parser.on('opentag', tag => {
    const name = plainName(tag.name);
    format ??= formatOf(name);
    if (path.push(name) > DEEPEST_NESTING) {
      parser.fail('nested too deeply');
    }
    text = '';
    format.open(name, tag.attributes);
  });
  parser.on('text', part => (text += part));
  parser.on('cdata', part => (text += part));
  parser.on('closetag', () => {
    format?.close(path.pop() ?? '', text.trim(), path.at(-1));
    text = '';
  });
  parser.on('error', () => {
    throw format
      ? damaged(`is damaged: its XML is broken on line ${parser.line}`)
      : unknownFormat();
  });

  // Strava's exports put spaces before the XML declaration.
  parser.write(document.trimStart());
  if (!format) {
    throw unknownFormat();
  }
  if (path.length > 0) {
    throw cutShort();
  }
  return format.finish();
}
