import {Platform, Switch} from 'react-native';
import {useAction} from '../../hooks/useAction';
import {colors} from '../../theme';
import {ListRow, type ListRowProps} from '../ListRow';

interface ToggleRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'style'
> {
  value: boolean;
  onChange(value: boolean): unknown;
  disabled?: boolean;
}

// The browser's switch is smaller than a phone's, and teal when it is on.
const BROWSER_LOOK = Platform.select({
  web: {activeThumbColor: colors.white, style: {height: 28, width: 52}},
});

export function ToggleRow({value, onChange, disabled, ...row}: ToggleRowProps) {
  const {run} = useAction(onChange);
  return (
    <ListRow
      {...row}
      controls={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={run}
          disabled={disabled}
          trackColor={{false: colors.outline, true: colors.navy}}
          thumbColor={colors.white}
          hitSlop={8}
          {...BROWSER_LOOK}
        />
      }
    />
  );
}
