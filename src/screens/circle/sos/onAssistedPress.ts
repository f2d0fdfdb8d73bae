import type {KeyboardEvent, MouseEvent} from 'react';
import {Platform, type ViewProps} from 'react-native';

/** Props for a press by a screen reader, a switch or a key, but not a finger. */
export function onAssistedPress(onPress: () => void): ViewProps {
  return Platform.select<object>({
    web: {
      // A browser counts no clicks for one that no pointer made.
      onClick: ({detail}: MouseEvent) => detail === 0 && onPress(),
      // Enter acts on release, as Space does, so that it can be held too.
      onKeyDown: (event: KeyboardEvent) =>
        event.key === 'Enter' && event.preventDefault(),
      onKeyUp: ({key}: KeyboardEvent) => key === 'Enter' && onPress(),
    },
    ios: {onAccessibilityTap: onPress},
    default: {
      accessibilityActions: [{name: 'activate'}],
      onAccessibilityAction: onPress,
    },
  });
}
