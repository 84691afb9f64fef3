import { connectProject } from './connectProject';
import { runAdmin } from './runAdmin';

void runAdmin(process.argv.slice(2), {
  programName: 'npm run admin --',
  connect: connectProject,
  output: console,
}).then((exitCode) => {
  process.exitCode = exitCode;
});
