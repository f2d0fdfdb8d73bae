import {View, type ViewStyle} from 'react-native';
import {RouteSketch} from '../../../src/components/RouteSketch';
import type {
  DatePickerProps,
  GradientProps,
  PlatformViews,
} from '../../../src/device/views';
import {colors, TOUCH_SIZE} from '../../../src/theme';
import {PdfPages} from './PdfPages';
import {FetchedImage} from './FetchedImage';

function Gradient({colors: stops, start, end, style, children}: GradientProps) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  const backgroundImage = `linear-gradient(${angle}rad, ${stops.join(', ')})`;
  return (
    <View style={[style, {backgroundImage} as ViewStyle]}>{children}</View>
  );
}

function inputOf(type: 'date' | 'time') {
  return ({label, value, onChange, earliest, latest}: DatePickerProps) => (
    <input
      type={type}
      aria-label={label}
      value={value}
      min={earliest}
      max={latest}
      onChange={({target}) => target.value && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}

export const browserViews: PlatformViews = {
  Gradient,
  Map: RouteSketch,
  DatePicker: inputOf('date'),
  TimePicker: inputOf('time'),
  Pdf: PdfPages,
  ServerImage: FetchedImage,
};

const INPUT_STYLE = {
  minHeight: TOUCH_SIZE,
  minWidth: 0,
  border: 0,
  background: 'none',
  color: colors.text,
  font: '16px Roboto, system-ui, sans-serif',
};
