import type {Figure} from '../drawFigure';

export interface Pose extends Figure {
  name: string;
  /** Shown and spoken. It names no side, so that it serves both. */
  cue: string;
  bothSides?: true;
}
