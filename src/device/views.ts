import type {LocalDate} from '@stridekin/core/calendar';
import type {LatLon} from '@stridekin/core/track/types';
import type {ComponentType, ReactNode} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

export interface GradientProps {
  colors: string[];
  start: {x: number; y: number};
  end: {x: number; y: number};
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export interface MapMarker extends LatLon {
  kind: 'start' | 'finish' | 'split' | 'position' | 'stalePosition' | 'alert';
  /** A split's number. */
  label?: string;
}

/** The map fills its parent and keeps every line and marker in view. */
export interface MapProps {
  lines: LatLon[][];
  markers: MapMarker[];
  /** What a screen reader says in place of the picture. */
  label: string;
  /** Lets the athlete pan and zoom. Leave it off inside a scrolling page. */
  interactive?: boolean;
}

export interface DatePickerProps {
  label: string;
  value: LocalDate;
  onChange(date: LocalDate): void;
  earliest?: LocalDate;
  latest?: LocalDate;
}

export interface TimePickerProps {
  label: string;
  /** HH:mm. */
  value: string;
  onChange(time: string): void;
}

export interface PdfViewProps {
  uri: string;
  onError(): void;
}

export interface ServerImageProps {
  url: string;
  headers: Record<string, string>;
  label: string;
  onLoad(): void;
  onError(): void;
}

/** Components that only a platform can draw. */
export interface PlatformViews {
  Gradient: ComponentType<GradientProps>;
  Map: ComponentType<MapProps>;
  /** The inside of a form field: shows the value, and picks on a tap. */
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  /** A picture that needs the token. It fills its parent, uncropped. */
  ServerImage: ComponentType<ServerImageProps>;
  Pdf: ComponentType<PdfViewProps>;
}
