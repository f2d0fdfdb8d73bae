import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from './app.json';
import {App} from './src/App';
import {createPhoneDevice} from './src/device/native/phoneDevice';

const device = createPhoneDevice();
const Stridekin = () => <App device={device} />;

AppRegistry.registerComponent(name, () => Stridekin);
