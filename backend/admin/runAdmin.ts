import { Command, CommanderError } from 'commander';
import type { FirebaseDependencies } from '../dependencies';
import type { Output } from './commandContext';
import { addCommands } from './commands';
import { InputError } from './inputError';

const EXIT_CODES = { success: 0, refused: 1, usage: 2, failure: 3, incomplete: 4 };

const EXIT_CODE_HELP = `
Exit codes:
  ${EXIT_CODES.success}  success
  ${EXIT_CODES.refused}  the input was refused, and nothing was written
  ${EXIT_CODES.usage}  invalid command line
  ${EXIT_CODES.failure}  failed midway; running the command again is safe
  ${EXIT_CODES.incomplete}  finished, but skipped malformed documents`;

export type AdminEnvironment = {
  /** How the program is started, as `--help` shows it. */
  programName: string;
  /** Without it, `--project` is required. */
  defaultProjectId?: string;
  connect(projectId: string): FirebaseDependencies | Promise<FirebaseDependencies>;
  output: Output;
};

/** Runs one back-office command and returns its exit code. */
export async function runAdmin(
  args: readonly string[],
  { programName, defaultProjectId, connect, output }: AdminEnvironment,
): Promise<number> {
  const program = new Command(programName)
    .description("Sineta's back office. The manual is docs/back-office.md.")
    .requiredOption('--project <id>', 'the Firebase project', defaultProjectId)
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: (text) => output.log(text.trimEnd()),
      writeErr: (text) => output.error(text.trimEnd()),
    })
    .addHelpText('afterAll', EXIT_CODE_HELP)
    .exitOverride();

  const malformedPaths = new Set<string>();
  addCommands(program, async () => ({
    ...(await connect(program.opts<{ project: string }>().project)),
    output,
    onMalformed: ({ path, issues }) => {
      if (malformedPaths.has(path)) return;
      malformedPaths.add(path);
      output.error(`Warning: skipped the malformed document ${path}: ${issues}`);
    },
  }));

  try {
    await program.parseAsync(args, { from: 'user' });
    return malformedPaths.size > 0 ? EXIT_CODES.incomplete : EXIT_CODES.success;
  } catch (error) {
    // Commander has already printed its help or error message.
    if (error instanceof CommanderError) {
      return error.exitCode === 0 ? EXIT_CODES.success : EXIT_CODES.usage;
    }
    output.error(error instanceof InputError ? error.message : String(error));
    return error instanceof InputError ? EXIT_CODES.refused : EXIT_CODES.failure;
  }
}
