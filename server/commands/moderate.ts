import {moderateCommand} from '../features/moderation/moderateCommand';
import {runCommand} from './runCommand';

runCommand(moderateCommand);
