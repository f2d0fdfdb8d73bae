import {adsCommand} from '../features/ads/adsCommand';
import {runCommand} from './runCommand';

runCommand(adsCommand);
