import { CALLABLE_SCHEMAS } from '../../domain/callables';
import { getCallableUrl, getServiceUrl, type StackAddress } from './stackAddress';

const JSON_HEADERS = { 'content-type': 'application/json' };

async function sendControlRequest(method: string, url: string, body: object = {}): Promise<void> {
  const response = await fetch(url, { method, headers: JSON_HEADERS, body: JSON.stringify(body) });
  const responseText = await response.text();
  if (!response.ok)
    throw new Error(`${method} ${url} returned ${response.status}: ${responseText}`);
}

/** Real projects have this on; the Auth emulator starts with it off. */
export function enableEnumerationProtection(stack: StackAddress): Promise<void> {
  return sendControlRequest(
    'PATCH',
    `${getServiceUrl(stack, 'auth')}/emulator/v1/projects/${stack.projectId}/config`,
    { emailPrivacyConfig: { enableImprovedEmailPrivacy: true } },
  );
}

/** The callable refuses the request, so it has no effect on data. */
async function sendEmptyCall(stack: StackAddress, functionName: string): Promise<void> {
  const request = { method: 'POST', headers: JSON_HEADERS, body: JSON.stringify({ data: {} }) };
  await (await fetch(getCallableUrl(stack, functionName), request)).text();
}

/** Starts each callable's worker process, which otherwise delays its first call by seconds. */
export async function warmUpCallables(stack: StackAddress): Promise<void> {
  await Promise.all(Object.keys(CALLABLE_SCHEMAS).map((name) => sendEmptyCall(stack, name)));
}

/**
 * Runs `operation` while the stack drops every Firestore trigger event, including other clients'.
 * Resuming restarts the functions' worker processes.
 */
export async function runWithoutTriggers<Result>(
  stack: StackAddress,
  operation: () => Promise<Result>,
): Promise<Result> {
  const functionsUrl = `${getServiceUrl(stack, 'hub')}/functions`;
  await sendControlRequest('PUT', `${functionsUrl}/disableBackgroundTriggers`);
  try {
    return await operation();
  } finally {
    await sendControlRequest('PUT', `${functionsUrl}/enableBackgroundTriggers`);
  }
}
