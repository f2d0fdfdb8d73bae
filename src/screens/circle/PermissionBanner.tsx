import {Banner} from '../../components/Banner';
import type {usePermission} from '../../hooks/usePermission';

interface PermissionBannerProps {
  permission: ReturnType<typeof usePermission>;
  allowLabel: string;
  /** What goes wrong without it. */
  message: string;
}

export function PermissionBanner({
  permission,
  allowLabel,
  message,
}: PermissionBannerProps) {
  const {state, request, openSettings} = permission;
  if (state !== 'askable' && state !== 'denied') {
    return null;
  }
  const action =
    state === 'askable'
      ? {label: allowLabel, onPress: request}
      : {label: 'Open settings', onPress: openSettings};
  return <Banner tone="warning" message={message} action={action} />;
}
