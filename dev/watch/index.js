import 'react-native-get-random-values';
import {AppRegistry} from 'react-native';
import {name} from '../../app.json';
import {createWatchDevice} from '../../src/device/native/watchDevice';
import {WatchApp} from '../../src/WatchApp';
import {withDevServer} from '../phone/withDevServer';

const device = withDevServer(createWatchDevice());
const Stridekin = () => <WatchApp device={device} />;

AppRegistry.registerComponent(name, () => Stridekin);
