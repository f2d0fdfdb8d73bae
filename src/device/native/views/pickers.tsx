import SystemPicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {formatDate} from '@stridekin/core/dateText';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {Platform, StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {Tappable} from '../../../components/Tappable';
import {colors, TOUCH_SIZE} from '../../../theme';
import type {DatePickerProps, TimePickerProps} from '../../views';

/** A time needs some day to sit on, and no clocks changed on this one. */
const PLAIN_DAY = '2021-06-15';

interface PickerProps {
  mode: 'date' | 'time';
  label: string;
  text: string;
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick(value: Date): void;
}

/** iOS draws a button of its own; Android only has a dialog. */
function Picker({label, text, onPick, ...shown}: PickerProps) {
  const picker = {
    ...shown,
    onValueChange: (_: unknown, picked: Date) => onPick(picked),
  };
  const icon = <Icon name={shown.mode === 'date' ? 'calendar-alt' : 'clock'} />;

  if (Platform.OS === 'ios') {
    return (
      <View style={styles.row}>
        <SystemPicker
          {...picker}
          display="compact"
          accentColor={colors.navy}
          accessibilityLabel={label}
        />
        {icon}
      </View>
    );
  }
  return (
    <Tappable
      aria-label={`${label}: ${text}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={styles.row}>
      <AppText fill>{text}</AppText>
      {icon}
    </Tappable>
  );
}

export function DatePicker({
  label,
  value,
  onChange,
  earliest,
  latest,
}: DatePickerProps) {
  return (
    <Picker
      mode="date"
      label={label}
      text={formatDate(value, 'full')}
      value={parseISO(`${value}T12:00`)}
      minimumDate={earliest ? parseISO(earliest) : undefined}
      maximumDate={latest ? parseISO(`${latest}T23:59`) : undefined}
      onPick={date => onChange(format(date, 'yyyy-MM-dd'))}
    />
  );
}

export function TimePicker({label, value, onChange}: TimePickerProps) {
  return (
    <Picker
      mode="time"
      label={label}
      text={value}
      value={parseISO(`${PLAIN_DAY}T${value}`)}
      onPick={time => onChange(format(time, 'HH:mm'))}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
