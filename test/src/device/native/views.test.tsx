import {runOn} from '../../../support/nativeModules';
import SystemPicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import MapView from 'react-native-maps';
import {RouteSketch} from '../../../../src/components/RouteSketch';
import {choosePlatformViews} from '../../../../src/device/native/views/platformViews';

test('Android without a map key sketches the route', () => {
  runOn('android');
  expect(choosePlatformViews().Map).toBe(RouteSketch);
});

test("a photo's request carries the token on Android", () => {
  const {ServerImage} = choosePlatformViews();
  const headers = {Authorization: 'Bearer token'};
  render(
    <ServerImage url="https://a.test/1" headers={headers} label="Photo" />,
  );
  const {source} = screen.getByLabelText('Photo').props;

  const AndroidImage = jest.requireActual(
    'react-native/Libraries/Image/Image.android',
  ).default;
  render(<AndroidImage source={source} />);
  expect(screen.toJSON().props.headers).toEqual(headers);
});

test('the street map opens around every line and marker', () => {
  const {Map} = choosePlatformViews();
  const line = [
    {lat: 52, lon: 13},
    {lat: 52.1, lon: 13},
  ];
  render(
    <Map
      label="Route"
      lines={[line]}
      markers={[{kind: 'finish', lat: 52.2, lon: 13}]}
    />,
  );

  const region = screen.UNSAFE_getByType(MapView).props.initialRegion;
  expect(region.latitude).toBeCloseTo(52.1);
  expect(region.latitudeDelta).toBeGreaterThan(0.2);
  expect(region.longitudeDelta).toBeGreaterThan(0);
});

test.each([
  ['DatePicker', '2027-03-01', '2027-03-28'],
  ['TimePicker', '07:00', '23:45'],
])('%s answers in local time', (name, value, expected) => {
  const Picker = choosePlatformViews()[name];
  const onChange = jest.fn();
  render(<Picker label="When" value={value} onChange={onChange} />);
  fireEvent(
    screen.UNSAFE_getByType(SystemPicker),
    'valueChange',
    {},
    new Date(2027, 2, 28, 23, 45),
  );
  expect(onChange).toHaveBeenCalledWith(expected);
});
