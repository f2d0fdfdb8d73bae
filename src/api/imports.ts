import {
  exportGpx,
  getSportsWatchLink,
  gpxFileName,
  linkSportsWatch,
  listImports,
  unlinkSportsWatch,
  type FileOutcome,
} from '@stridekin/core/api/imports';
import type {WorkoutSummary} from '@stridekin/core/api/workouts';
import {SECOND_MS} from '@stridekin/core/clock';
import {useDevice} from '../contexts/DeviceContext';
import {useSession} from '../contexts/SessionContext';
import type {ReadOptions} from './snapshots';
import {useDownload} from './useDownload';
import {usePagedQuery} from './usePagedQuery';
import {useServerQuery} from './useServerQuery';

/** For screens that are watched while files arrive from elsewhere. */
export const WATCHING: ReadOptions = {pollMs: 3 * SECOND_MS};

export function useImports() {
  return usePagedQuery(listImports, {query: {}}, WATCHING);
}

export function useZipFiles(zipId: string, status: FileOutcome | undefined) {
  return usePagedQuery(listImports, {query: {zipId, status}});
}

export function useSportsWatchLink(options?: ReadOptions) {
  return useServerQuery(getSportsWatchLink, {}, options);
}

export function useLinkChanges() {
  const session = useSession();
  return {
    async link() {
      const linked = await session.api.call(linkSportsWatch, {});
      await session.refresh(getSportsWatchLink);
      return linked;
    },
    async unlink() {
      await session.api.call(unlinkSportsWatch, {});
      await session.refresh(getSportsWatchLink);
    },
  };
}

/** Fetches a workout as GPX and offers it in the share sheet. */
export function useExportGpx() {
  const download = useDownload();
  const {sharing} = useDevice();
  return async (workout: Pick<WorkoutSummary, 'id' | 'date' | 'type'>) => {
    const params = {id: workout.id};
    const file = await download(exportGpx, {params}, gpxFileName(workout));
    await sharing.shareFile(file);
  };
}
