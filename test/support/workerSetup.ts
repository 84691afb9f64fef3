import { inject } from 'vitest';
import {
  getEmulatorEnvironment,
  readStackAddress,
  STACK_FILE_VARIABLE,
} from '../../dev/stack/stackAddress';

process.env[STACK_FILE_VARIABLE] = inject('stackFile');
Object.assign(process.env, getEmulatorEnvironment(readStackAddress()));
