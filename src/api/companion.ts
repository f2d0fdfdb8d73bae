import {
  getCompanion,
  pairCompanion,
  unpairCompanion,
} from '@stridekin/core/api/watch';
import {useSession} from '../contexts/SessionContext';
import {WATCHING} from './imports';
import {useServerQuery} from './useServerQuery';

export const useCompanion = () => useServerQuery(getCompanion, {}, WATCHING);

export function useCompanionChanges() {
  const session = useSession();
  return {
    async pair(code: string) {
      await session.api.call(pairCompanion, {body: {code}});
      await session.refresh(getCompanion);
    },
    async unpair() {
      await session.api.call(unpairCompanion, {});
      await session.refresh(getCompanion);
    },
  };
}
