import {SaxesParser} from 'saxes';
import {cutShort, damaged, unknownFormat} from '../Refusal';
import type {Recording} from './recording';

/** Names are in lower case and without the prefix, which each maker chooses. */
export interface XmlElement {
  name: string;
  parent: string;
  /** Both together, as in `lap/distancemeters`. */
  place: string;
}

/** Gathers recordings from a stream of elements. */
export interface XmlFormat {
  open(name: string, attributes: Record<string, string>): void;
  close(element: XmlElement, text: string): void;
  finish(): Recording[];
}

const DEEPEST_NESTING = 50;

/** A file repeats a few elements at every point, so each is worked out once. */
class KnownElement implements XmlElement {
  readonly place: string;
  private readonly children = new Map<string, KnownElement>();

  constructor(
    readonly name: string,
    readonly parent: string,
  ) {
    this.place = `${parent}/${name}`;
  }

  child(tag: string): KnownElement {
    let child = this.children.get(tag);
    if (!child) {
      const name = tag.slice(tag.indexOf(':') + 1).toLowerCase();
      child = new KnownElement(name, this.name);
      this.children.set(tag, child);
    }
    return child;
  }
}

/** Reads a document in the format that `formatOf` finds for its root element. */
export function readXml(
  document: string,
  formatOf: (root: string) => XmlFormat,
): Recording[] {
  const parser = new SaxesParser();
  const ancestors: KnownElement[] = [];
  let element = new KnownElement('', '');
  let format: XmlFormat | undefined;
  let text = '';

  parser.on('opentag', tag => {
    if (ancestors.push(element) > DEEPEST_NESTING) {
      parser.fail('nested too deeply');
    }
    element = element.child(tag.name);
    text = '';
    format ??= formatOf(element.name);
    format.open(element.name, tag.attributes);
  });
  parser.on('text', part => (text += part));
  parser.on('cdata', part => (text += part));
  parser.on('closetag', () => {
    format?.close(element, text.trim());
    element = ancestors.pop() ?? element;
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
  if (ancestors.length > 0) {
    throw cutShort();
  }
  return format.finish();
}
