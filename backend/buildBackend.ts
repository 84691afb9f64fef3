import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { z } from 'zod';

const NODE_VERSION = '22';
/** Installed by Cloud Build. Every other import is inlined. */
const RUNTIME_DEPENDENCIES = ['firebase-admin', 'firebase-functions', 'nodemailer'];

const lockfileSchema = z.object({
  version: z.string(),
  packages: z.record(z.string(), z.object({ version: z.string().optional() })),
});

async function buildManifest() {
  const lockfileText = await readFile(path.join(__dirname, '../package-lock.json'), 'utf8');
  const lockfile = lockfileSchema.parse(JSON.parse(lockfileText));
  const getLockedVersion = (name: string) => {
    const version = lockfile.packages[`node_modules/${name}`]?.version;
    if (!version) throw new Error(`package-lock.json has no version of ${name}`);
    return version;
  };
  return {
    name: 'sineta-backend',
    version: lockfile.version,
    private: true,
    main: 'index.js',
    engines: { node: NODE_VERSION },
    dependencies: Object.fromEntries(
      RUNTIME_DEPENDENCIES.map((name) => [name, getLockedVersion(name)]),
    ),
  };
}

/**
 * Writes `index.js` and `package.json`, a complete Cloud Functions source, to `outputDirectory`.
 * Other files there, such as `.env.<project>` and `node_modules`, are kept.
 */
export async function buildBackend(outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [path.join(__dirname, 'index.ts')],
    outfile: path.resolve(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: `node${NODE_VERSION}`,
    external: RUNTIME_DEPENDENCIES,
    logLevel: 'warning',
  });
  const manifestText = `${JSON.stringify(await buildManifest(), null, 2)}\n`;
  await writeFile(path.join(outputDirectory, 'package.json'), manifestText);
}
