import {SaxesParser} from 'saxes';
import {cutShort, damaged, unknownFormat} from '../Refusal';
import type {Recording} from './recording';

export interface ElementReader {
  open?(attributes: Record<string, string>): void;
  close?(text: string): void;
}

/** Gathers recordings from a stream of elements. */
export interface XmlFormat {
  /**
   * `path` leads from an element up to the root. Its names are in lower case
   * and without the prefix, which each maker chooses.
   */
  readerOf(path: string[]): ElementReader | undefined;
  finish(): Recording[];
}

const DEEPEST_NESTING = 50;

const plainName = (tag: string) =>
  tag.slice(tag.indexOf(':') + 1).toLowerCase();

/** A file repeats a few elements at every point, so each is worked out once. */
class KnownElement {
  readonly open: ElementReader['open'];
  readonly close: ElementReader['close'];
  private readonly children = new Map<string, KnownElement>();

  constructor(
    readonly format: XmlFormat,
    readonly path: string[] = [],
    readonly parent?: KnownElement,
  ) {
    if (path.length > DEEPEST_NESTING) {
      throw damaged('is damaged: its XML is nested too deeply');
    }
    const reader = format.readerOf(path);
    this.open = reader?.open;
    this.close = reader?.close;
  }

  child(tag: string): KnownElement {
    let child = this.children.get(tag);
    if (!child) {
      const path = [plainName(tag), ...this.path];
      child = new KnownElement(this.format, path, this);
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
  let element: KnownElement | undefined;
  let rootTag = '';
  let text = '';

  function addText(part: string) {
    if (element?.close) {
      text += part;
    }
  }
  parser.on('opentag', tag => {
    if (!element) {
      rootTag = tag.name;
      element = new KnownElement(formatOf(plainName(rootTag)));
    }
    element = element.child(tag.name);
    element.open?.(tag.attributes);
    text = '';
  });
  parser.on('text', addText);
  parser.on('cdata', addText);
  parser.on('closetag', () => {
    element?.close?.(text.trim());
    element = element?.parent;
    text = '';
  });
  parser.on('error', () => {
    throw element
      ? damaged(`is damaged: its XML is broken on line ${parser.line}`)
      : unknownFormat();
  });

  // Strava's exports put spaces before the XML declaration.
  parser.write(document.trimStart());
  if (!element) {
    throw unknownFormat();
  }
  if (element.parent) {
    // After a bare "&", the parser waits for a semicolon until the very end.
    throw document.trimEnd().endsWith(`</${rootTag}>`)
      ? damaged('is damaged: its XML has a stray "&" or an unclosed comment')
      : cutShort();
  }
  return element.format.finish();
}
