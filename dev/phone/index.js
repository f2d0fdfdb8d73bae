import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from '../../app.json';
import {App} from '../../src/App';
import {createDebugDevice} from './debugDevice';

const device = createDebugDevice();
const Stridekin = () => <App device={device} />;

AppRegistry.registerComponent(name, () => Stridekin);
