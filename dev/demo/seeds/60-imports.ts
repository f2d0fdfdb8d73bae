import {linkSportsWatch} from '@stridekin/core/api/imports';
import type {DemoWorld} from '../DemoAccount';

export default async function seedImports({ben}: DemoWorld) {
  await ben.call(linkSportsWatch, {});
}
