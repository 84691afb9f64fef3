import { execFileSync } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { mapValues } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { buildBackend } from '../../backend/buildBackend';
import { CALLABLE_SCHEMAS, FUNCTIONS_REGION } from '../../domain/callables';

const MODULES_DIRECTORY = path.join(__dirname, '../../node_modules');
const INSPECTION_SCRIPT = `
  const endpoints = Object.entries(require('./')).map(([name, handler]) => [name, handler.__endpoint]);
  const params = require('firebase-functions/params').declaredParams.map((param) => param.toSpec());
  console.log(JSON.stringify({ endpoints: Object.fromEntries(endpoints), params }));
`;

async function readManifest(directory: string) {
  return JSON.parse(await readFile(path.join(directory, 'package.json'), 'utf8'));
}

describe('the built backend, outside the checkout', () => {
  let outputDirectory: string;
  let manifest;
  let declarations;

  beforeAll(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'sineta-backend-'));
    await buildBackend(outputDirectory);
    manifest = await readManifest(outputDirectory);
    await mkdir(path.join(outputDirectory, 'node_modules'));
    for (const name of Object.keys(manifest.dependencies)) {
      await symlink(
        path.join(MODULES_DIRECTORY, name),
        path.join(outputDirectory, 'node_modules', name),
        'junction',
      );
    }
    const projectId = 'demo-release';
    declarations = JSON.parse(
      execFileSync(process.execPath, ['--eval', INSPECTION_SCRIPT], {
        cwd: outputDirectory,
        encoding: 'utf8',
        env: {
          GCLOUD_PROJECT: projectId,
          FIREBASE_CONFIG: JSON.stringify({ projectId }),
          METADATA_SERVER_DETECTION: 'none',
        },
      }),
    );
  });
  afterAll(() => rm(outputDirectory, { recursive: true }));

  it('pins the installed version of each dependency, on Node 22', async () => {
    expect(manifest.engines).toEqual({ node: '22' });
    for (const [name, version] of Object.entries(manifest.dependencies)) {
      expect(await readManifest(path.join(MODULES_DIRECTORY, name))).toMatchObject({ version });
    }
  });

  it('loads with only those dependencies, and exports the callables and retried triggers', () => {
    const region = [FUNCTIONS_REGION];
    const buildTrigger = (document: string) => ({
      region,
      eventTrigger: { retry: true, eventFilterPathPatterns: { document } },
    });

    expect(declarations.endpoints).toMatchObject({
      ...mapValues(CALLABLE_SCHEMAS, () => ({ region, callableTrigger: {} })),
      onAccessCodeRequested: buildTrigger('accessCodeRequests/{requestId}'),
      onAssignmentWritten: buildTrigger('assignments/{assignmentId}'),
      onStaffUserWritten: buildTrigger('staffUsers/{staffId}'),
    });
  });

  it('binds each secret to exactly the functions that read it', () => {
    expect(
      mapValues(declarations.endpoints, ({ secretEnvironmentVariables }) =>
        (secretEnvironmentVariables ?? []).map(({ key }) => key),
      ),
    ).toEqual({
      requestAccessCode: ['ACCESS_CODE_HMAC_KEY'],
      verifyAccessCode: ['ACCESS_CODE_HMAC_KEY'],
      onAccessCodeRequested: ['ACCESS_CODE_HMAC_KEY', 'SMTP_PASSWORD'],
      syncPasswordStatus: [],
      syncActions: [],
      sendComplaint: [],
      onAssignmentWritten: [],
      onStaffUserWritten: [],
    });
  });

  it('declares the credentials as secrets and the other settings as parameters', () => {
    expect(Object.fromEntries(declarations.params.map(({ name, type }) => [name, type]))).toEqual({
      SMTP_HOST: 'string',
      SMTP_PORT: 'int',
      SMTP_USER: 'string',
      MAIL_FROM: 'string',
      MIN_INSTANCES: 'int',
      SMTP_PASSWORD: 'secret',
      ACCESS_CODE_HMAC_KEY: 'secret',
    });
  });

  it('bundles source from backend/ and domain/ only', async () => {
    const bundle = await readFile(path.join(outputDirectory, manifest.main), 'utf8');
    const sourceDirectories = bundle.match(/(?<=^\/\/ )\w+(?=\/\S+\.ts$)/gm);

    expect(new Set(sourceDirectories)).toEqual(new Set(['backend', 'domain']));
  });
});
