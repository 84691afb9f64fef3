import type { FirebaseDependencies } from '../dependencies';
import type { MalformedDocumentHandler } from '../firestore/parseSnapshot';

/** `log` takes a command's result; `error` takes progress, warnings and errors. */
export type Output = Pick<Console, 'log' | 'error'>;

export type CommandContext = FirebaseDependencies & {
  output: Output;
  onMalformed: MalformedDocumentHandler;
};
