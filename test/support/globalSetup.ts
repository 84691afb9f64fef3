import type { TestProject } from 'vitest/node';
import { acquireStack } from '../../dev/stack/startStack';

declare module 'vitest' {
  interface ProvidedContext {
    stackFile: string;
  }
}

export async function setup(project: TestProject) {
  const stack = await acquireStack(project.name === 'rules' ? { emulators: ['firestore'] } : {});
  project.provide('stackFile', stack.addressFile);
  return stack.stop;
}
