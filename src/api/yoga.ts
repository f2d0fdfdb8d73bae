import {listYogaRoutines, type YogaRoutine} from '@stridekin/core/api/yoga';
import type {Loadable} from './snapshots';
import {useServerQuery} from './useServerQuery';

/** One read holds every pose, so the whole library then works offline. */
export function useYogaRoutines(): Loadable<YogaRoutine[]> {
  const library = useServerQuery(listYogaRoutines, {});
  return {...library, data: library.data?.items};
}
