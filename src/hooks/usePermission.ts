import {useCallback, useEffect, useState} from 'react';
import {useRecordingDevice} from '../contexts/DeviceContext';
import type {PermissionName, PermissionState} from '../device/permissions';
import {useIsOnScreen} from './useIsOnScreen';
import {useOnForeground} from './useOnForeground';

/** `state` is undefined until checked, and follows changes made elsewhere. */
export function usePermission(name: PermissionName) {
  const {permissions} = useRecordingDevice();
  const isOnScreen = useIsOnScreen();
  const [state, setState] = useState<PermissionState>();

  const check = useCallback(() => {
    permissions.check(name).then(setState);
  }, [name, permissions]);
  useEffect(check, [check, isOnScreen]);
  useOnForeground(check);

  const request = useCallback(async () => {
    const answer = await permissions.request(name);
    setState(answer);
    return answer;
  }, [name, permissions]);

  return {state, request, openSettings: () => permissions.openSettings()};
}
