import type {YogaPose, YogaRoutine} from '@stridekin/core/api/yoga';
import {sum} from '@stridekin/core/numbers';
import {TIER_BENEFITS, type Tier} from '@stridekin/core/tiers';
import {drawFigure, mirrored} from './drawFigure';
import type {Pose} from './poses/Pose';
import {POSES, ROUTINES, type PoseId, type Routine} from './routines';

function held(pose: Pose, seconds: number): YogaPose {
  const drawing = drawFigure(pose);
  const otherSide = pose.bothSides && mirrored(drawing);
  return {name: pose.name, cue: pose.cue, seconds, drawing, otherSide};
}

function illustrated({holds, cover, ...words}: Routine): YogaRoutine {
  const poses = Object.entries(holds).map(([id, seconds]) =>
    held(POSES[id as PoseId], seconds),
  );
  return {
    ...words,
    seconds: sum(poses.map(pose => pose.seconds * (pose.otherSide ? 2 : 1))),
    poseCount: poses.length,
    cover: drawFigure(POSES[cover]),
    poses,
  };
}

const LIBRARY = ROUTINES.map(illustrated);

export function routinesFor(tier: Tier): YogaRoutine[] {
  return TIER_BENEFITS[tier].yoga
    ? LIBRARY
    : LIBRARY.map(routine => ({...routine, poses: null}));
}
