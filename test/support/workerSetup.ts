import { inject } from 'vitest';
import { getEmulatorEnvironment, readStackAddress } from '../../dev/stack/stackAddress';

process.env.SINETA_STACK_FILE = inject('stackFile');
Object.assign(process.env, getEmulatorEnvironment(readStackAddress()));
