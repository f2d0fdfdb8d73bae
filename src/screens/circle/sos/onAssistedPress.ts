import {Platform, type ViewProps} from 'react-native';

/** Props for a press that comes from a screen reader or a switch, not a finger. */
export function onAssistedPress(onPress: () => void): ViewProps {
  return Platform.select<object>({
    // A browser counts no clicks for one that no pointer made.
    web: {onClick: ({detail}: {detail: number}) => detail === 0 && onPress()},
    ios: {onAccessibilityTap: onPress},
    default: {
      accessibilityActions: [{name: 'activate'}],
      onAccessibilityAction: onPress,
    },
  });
}
