import type {MotionSample} from '../track/types';

export const FRAMES_PER_S = 25;
const FRAME_MS = 1000 / FRAMES_PER_S;

/** Quicker changes are the ring of a heel strike; slower ones are gravity. */
const QUICKEST_MS = 40;
const SLOWEST_MS = 400;

/** Acceleration along the phone's axes, and its size, without gravity. */
export interface Frame {
  x: number;
  y: number;
  z: number;
  size: number;
}

function blend(
  from: Frame,
  fromShare: number,
  to: Frame,
  toShare: number,
): Frame {
  return {
    x: from.x * fromShare + to.x * toShare,
    y: from.y * fromShare + to.y * toShare,
    z: from.z * fromShare + to.z * toShare,
    size: from.size * fromShare + to.size * toShare,
  };
}

const towards = (from: Frame, to: Frame, share: number) =>
  blend(from, 1 - share, to, share);

const toFrame = ({x, y, z}: MotionSample): Frame => ({
  x,
  y,
  z,
  size: Math.hypot(x, y, z),
});

/** Turns an unbroken run of samples, at any rate, into evenly spaced frames. */
export class MotionResampler {
  private quick: Frame;
  private slow: Frame;
  private lastT: number;
  private nextFrameT: number;

  constructor(first: MotionSample) {
    this.quick = toFrame(first);
    this.slow = this.quick;
    this.lastT = first.t;
    this.nextFrameT = first.t;
  }

  /** Samples must come in strict time order. */
  add(sample: MotionSample): Frame[] {
    const gapMs = sample.t - this.lastT;
    const before = blend(this.quick, 1, this.slow, -1);
    this.quick = towards(
      this.quick,
      toFrame(sample),
      1 - Math.exp(-gapMs / QUICKEST_MS),
    );
    this.slow = towards(
      this.slow,
      this.quick,
      1 - Math.exp(-gapMs / SLOWEST_MS),
    );
    const after = blend(this.quick, 1, this.slow, -1);

    const frames: Frame[] = [];
    for (; this.nextFrameT <= sample.t; this.nextFrameT += FRAME_MS) {
      frames.push(
        towards(before, after, (this.nextFrameT - this.lastT) / gapMs),
      );
    }
    this.lastT = sample.t;
    return frames;
  }
}
