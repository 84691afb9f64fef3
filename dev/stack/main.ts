import { Command } from 'commander';
import { runCommand, waitForAbort } from './runCommand';
import { emulatorNameSchema } from './stackAddress';
import { startStack } from './startStack';

const { only, addressFile } = new Command('npm run dev:stack --')
  .description('Keep an empty emulator stack running on free ports, for test runs to reuse.')
  .option('--only <names>', 'comma-separated emulators', emulatorNameSchema.options.join(','))
  .option('--address-file <file>', 'where to write the addresses', '.cache/stack.json')
  .parse()
  .opts<{ only: string; addressFile: string }>();

runCommand(async (signal) => {
  const emulators = emulatorNameSchema.array().parse(only.split(','));
  const stack = await startStack({ emulators, addressFile, signal });
  console.log(`export SINETA_STACK_FILE=${stack.addressFile}`);
  console.log(`Emulator log: ${stack.logFile}\nCtrl-C stops the stack (PID ${process.pid}).`);
  await waitForAbort(signal);
  await stack.stop();
});
