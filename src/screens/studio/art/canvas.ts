import type {CardContent} from '@stridekin/core/workout/shareCard';
import {createContext} from 'react';
import {useProvided} from '../../../contexts/useProvided';

interface Canvas extends CardContent {
  isTall: boolean;
  /** Turns pixels of the saved image into points at the size being drawn. */
  px(pixels: number): number;
}

export const CanvasContext = createContext<Canvas | null>(null);

export const useCanvas = () => useProvided(CanvasContext);
