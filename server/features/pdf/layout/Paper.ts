import {buffer} from 'node:stream/consumers';
import {formatDate} from '@stridekin/core/dateText';
import PDFDocument from 'pdfkit';
import type {Addressee} from '../contents';
import {printable} from './printable';

export const INK = {
  navy: '#133E87',
  text: '#14171A',
  muted: '#4A555C',
  rule: '#CBD5DB',
  row: '#EAF8FF',
  sky: '#76AAFF',
  amber: '#FFE0B2',
  white: '#FFFFFF',
};

const FONTS = '@expo-google-fonts/noto-sans';
const REGULAR = require.resolve(`${FONTS}/400Regular/NotoSans_400Regular.ttf`);
const BOLD = require.resolve(`${FONTS}/700Bold/NotoSans_700Bold.ttf`);

const DISCLAIMER = 'Fitness guidance, not medical advice.';

const MARGIN = 36;
const FOOTER_HEIGHT = 14;
const HEADING_HEIGHT = 36;
// At the font's own spacing, the fullest day overflows its calendar cell.
const TIGHTER_LINES = -1;

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface TextStyle {
  size?: number;
  bold?: boolean;
  color?: string;
  align?: 'left' | 'center' | 'right';
  /** What does not fit on this many lines ends in an ellipsis. */
  lines?: number;
}

interface Cover {
  title: string;
  subtitle: string;
  /** Opens each page's footer. */
  legend?: string;
  layout: 'portrait' | 'landscape';
}

/** A4 pages that fill from the top, under a title and over a footer. */
export class Paper {
  readonly pdf: PDFKit.PDFDocument;
  private readonly footer: string;
  private y = MARGIN;

  constructor(
    {title, subtitle, legend = '', layout}: Cover,
    addressee: Addressee,
  ) {
    const made = formatDate(addressee.today, 'withYear');
    this.footer = `${legend} Made on ${made}. ${DISCLAIMER}`.trim();
    this.pdf = new PDFDocument({
      layout,
      size: 'A4',
      margin: 0,
      font: REGULAR,
      lang: 'en-GB',
      bufferPages: true,
      info: {Title: title, Creator: 'Stridekin'},
    });
    const top = this.take(30);
    const brand = {bold: true, color: INK.navy};
    this.write(title, top, {...brand, size: 20});
    this.write('Stridekin', inset(top, 0, 8), {
      ...brand,
      size: 12,
      align: 'right',
    });
    const about = [subtitle, printable(addressee.name)].filter(Boolean);
    this.write(about.join(' · '), this.take(24), {size: 11, color: INK.muted});
  }

  /** Turns the page unless that much is left of it, and says if it did. */
  makeRoom(height: number): boolean {
    const bottom = this.pdf.page.height - MARGIN - FOOTER_HEIGHT;
    const isFull = this.y + height > bottom;
    if (isFull) {
      this.pdf.addPage();
      this.y = MARGIN;
    }
    return isFull;
  }

  /** The next strip across the page. */
  take(height: number): Box {
    this.makeRoom(height);
    const strip = this.stripAt(this.y, height);
    this.y += height;
    return strip;
  }

  /** A heading stays on one page with the first `heightBelow` of its section. */
  heading(text: string, heightBelow: number): void {
    this.makeRoom(HEADING_HEIGHT + heightBelow);
    const strip = inset(this.take(HEADING_HEIGHT), 0, 15);
    this.write(text, strip, {size: 12, bold: true, color: INK.navy});
  }

  fill({x, y, width, height}: Box, color: string, radius = 0): void {
    this.pdf.roundedRect(x, y, width, height, radius).fill(color);
  }

  /** Gives the height at which a next line would start. */
  write(text: string, at: Omit<Box, 'height'>, style: TextStyle = {}): number {
    const {size = 9, bold, color = INK.text, align, lines = 1} = style;
    const {pdf} = this;
    pdf.font(bold ? BOLD : REGULAR, size).fillColor(color);
    const height = (lines + 0.5) * pdf.currentLineHeight(true);
    pdf.text(text, at.x, at.y, {
      width: at.width,
      height,
      align,
      lineGap: TIGHTER_LINES,
      ellipsis: true,
    });
    return pdf.y;
  }

  finish(): Promise<Buffer> {
    const {count} = this.pdf.bufferedPageRange();
    const small = {size: 7.5, color: INK.muted};
    for (let index = 0; index < count; index++) {
      this.pdf.switchToPage(index);
      const foot = this.stripAt(this.pdf.page.height - MARGIN, FOOTER_HEIGHT);
      this.write(this.footer, foot, small);
      this.write(`${index + 1} of ${count}`, foot, {...small, align: 'right'});
    }
    this.pdf.end();
    return buffer(this.pdf);
  }

  private stripAt(y: number, height: number): Box {
    return {x: MARGIN, y, width: this.pdf.page.width - 2 * MARGIN, height};
  }
}

export function inset(box: Box, across: number, down = across): Box {
  return {
    x: box.x + across,
    y: box.y + down,
    width: box.width - 2 * across,
    height: box.height - 2 * down,
  };
}

/** One of `count` equal columns, after a first one of width `lead`. */
export function columnOf(box: Box, index: number, count: number, lead = 0) {
  const width = (box.width - lead) / count;
  return {...box, x: box.x + lead + index * width, width};
}
