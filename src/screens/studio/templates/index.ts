import type {ComponentType} from 'react';
import {paints} from '../art/paints';
import {Night} from './Night';
import {Headline, Ticket, Trace} from './overlays';
import {RaceBib} from './RaceBib';
import {Splits} from './Splits';
import {Sunrise} from './Sunrise';

export const CARDS = ['night', 'sunrise', 'bib', 'splits'] as const;
export const OVERLAYS = ['headline', 'trace', 'ticket'] as const;

export type TemplateId = (typeof CARDS | typeof OVERLAYS)[number];

interface Template {
  name: string;
  Art: ComponentType;
  /** Darkens the photo from top to bottom, so that white words stand out. */
  shade?: string[];
}

export const TEMPLATES: Record<TemplateId, Template> = {
  night: {name: 'Night', Art: Night},
  sunrise: {name: 'Sunrise', Art: Sunrise},
  bib: {name: 'Race bib', Art: RaceBib},
  splits: {name: 'Splits', Art: Splits},
  headline: {name: 'Headline', Art: Headline, shade: paints.shadeBelow},
  trace: {name: 'Trace', Art: Trace, shade: paints.shadeAll},
  ticket: {name: 'Ticket', Art: Ticket},
};

export const isOverlay = (id: TemplateId) => OVERLAYS.some(each => each === id);
