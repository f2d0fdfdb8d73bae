import type {CardPart} from '@stridekin/core/workout/shareCard';
import type {LocalFile} from '../../device/files';
import type {TemplateId} from './templates';

export const CARD_WIDTH_PX = 1080;
export const CARD_HEIGHTS_PX = {square: 1080, tall: 1920};

/** What the athlete has chosen for one card. */
export interface Design {
  template: TemplateId;
  shape: keyof typeof CARD_HEIGHTS_PX;
  shown: CardPart[];
  hidesEnds: boolean;
  /** Lies under an overlay, which is see-through without one. */
  photo?: LocalFile;
}

export const FIRST_DESIGN: Design = {
  template: 'night',
  shape: 'square',
  shown: ['distance', 'time', 'tempo', 'exercises', 'title', 'date', 'route'],
  hidesEnds: true,
};
