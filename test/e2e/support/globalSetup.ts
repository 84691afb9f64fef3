import { warmUpCallables } from '../../../dev/stack/emulatorControl';
import { acquireStack } from '../../../dev/stack/startStack';
import { acquireWebApp } from '../../../dev/stack/webExport';
import { checkChromium } from './chromium';

export default async function setUpSuite() {
  checkChromium();
  const [stack, webApp] = await Promise.all([acquireStack(), acquireWebApp()]);
  await warmUpCallables(stack);
  Object.assign(process.env, { SINETA_STACK_FILE: stack.addressFile, SINETA_APP_URL: webApp.url });
  return () => Promise.all([stack.stop(), webApp.stop()]);
}
