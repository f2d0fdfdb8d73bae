import {Platform} from 'react-native';
import {RouteSketch} from '../../../components/RouteSketch';
import type {PlatformViews} from '../../views';
import {buildSettings} from '../buildSettings';
import {Gradient} from './Gradient';
import {DatePicker, TimePicker} from './pickers';
import {PdfView} from './PdfView';
import {ServerImage} from './ServerImage';
import {StreetMap} from './StreetMap';

export function choosePlatformViews(): PlatformViews {
  // Google's map ends the app when it has no key; Apple's needs none.
  const hasStreetMap = Platform.OS === 'ios' || buildSettings.hasGoogleMapsKey;
  return {
    Gradient,
    ServerImage,
    Map: hasStreetMap ? StreetMap : RouteSketch,
    DatePicker,
    TimePicker,
    Pdf: PdfView,
  };
}
