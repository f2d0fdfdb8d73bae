import type {PoseDrawing} from '@stridekin/core/api/yoga';

/**
 * A body as SVG path data, with every point absolute and written `x,y`. The
 * stage is 100 wide, and whatever touches the floor has a y of 88.
 */
export interface Figure {
  head: string;
  trunk: string;
  limbs: string;
  /** Limbs on the far side, and any wall or mat. */
  behind?: string;
  /** Seen from above, so without the floor. */
  fromAbove?: true;
}

const STAGE_WIDTH = 100;
const FRAME = 108;
const STROKE = 5.5;
const MAT = 'M3,93 L97,93';
const POINT = /(-?[\d.]+),(-?[\d.]+)/g;

// One stroke draws everything, so the trunk is widened by copies around it.
const TRUNK_SPREAD = 1.7;
const AROUND = Array.from({length: 8}, (_, step) => (step * Math.PI) / 4);

function moved(path: string, move: (x: number, y: number) => number[]) {
  return path.replace(POINT, (_, x, y) =>
    move(Number(x), Number(y))
      .map(value => Number(value.toFixed(1)))
      .join(),
  );
}

const circle = (centre: string, r: number) =>
  `M${centre} m0 ${-r} a${r} ${r} 0 1 0 0 ${2 * r} a${r} ${r} 0 1 0 0 ${-2 * r}`;

/** Every pose has the same scale, and sits in the middle of its frame. */
function frameAround(path: string): string {
  const heights = [...path.matchAll(POINT)].map(point => Number(point[2]));
  const middle = (Math.min(...heights) + Math.max(...heights)) / 2;
  return `${(STAGE_WIDTH - FRAME) / 2} ${middle - FRAME / 2} ${FRAME} ${FRAME}`;
}

export function drawFigure(figure: Figure): PoseDrawing {
  const {head, trunk, limbs, behind, fromAbove} = figure;
  const wideTrunk = AROUND.map(angle =>
    moved(trunk, (x, y) => [
      x + TRUNK_SPREAD * Math.cos(angle),
      y + TRUNK_SPREAD * Math.sin(angle),
    ]),
  );
  const path = [circle(head, 4), circle(head, 2), ...wideTrunk, limbs].join(
    ' ',
  );
  const backPath = [!fromAbove && MAT, behind].filter(Boolean).join(' ');
  const viewBox = frameAround(`${path} ${backPath}`);
  return {viewBox, path, backPath, strokeWidth: STROKE};
}

export function mirrored(drawing: PoseDrawing): PoseDrawing {
  const flip = (path: string) => moved(path, (x, y) => [STAGE_WIDTH - x, y]);
  return {
    ...drawing,
    path: flip(drawing.path),
    backPath: flip(drawing.backPath),
  };
}
