import {
  acceptInvite,
  endCircleLink,
  getCircle,
  getLiveView,
  inviteToCircle,
} from '@stridekin/core/api/circle';
import {POSITION_INTERVAL_MS} from '@stridekin/core/circle/limits';
import {useSession} from '../contexts/SessionContext';
import type {ReadOptions} from './snapshots';
import {useServerQuery} from './useServerQuery';

export const useCircle = (options?: ReadOptions) =>
  useServerQuery(getCircle, {}, options);

export const useLiveView = (id: string) =>
  useServerQuery(
    getLiveView,
    {params: {id}},
    {persist: false, pollMs: POSITION_INTERVAL_MS},
  );

/** These wait for the server, so that no one believes in a circle they lack. */
export function useCircleChanges() {
  const session = useSession();
  const {api} = session;
  const thenRefresh = async (change: Promise<unknown>) => {
    await change;
    await session.refresh(getCircle);
  };
  return {
    invite: (email: string) =>
      thenRefresh(api.call(inviteToCircle, {body: {email}})),
    accept: (id: string) => thenRefresh(api.call(acceptInvite, {params: {id}})),
    endLink: (id: string) =>
      thenRefresh(api.call(endCircleLink, {params: {id}})),
  };
}
