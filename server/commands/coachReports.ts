import {reportsCommand} from '../features/coach/reportsCommand';
import {runCommand} from './runCommand';

runCommand(reportsCommand);
