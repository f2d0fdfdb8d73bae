// android/wear/settings.gradle runs this in place of `react-native config`.
import {watchAutolinking} from './watchLibraries';

console.log(JSON.stringify(watchAutolinking().config));
