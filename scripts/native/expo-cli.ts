import { execFile } from 'node:child_process';
import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT = path.resolve(__dirname, '../..');

/** Runs one of Expo's installed tools offline, and returns what it printed. */
export async function runTool(command: string[], cwd = ROOT): Promise<string> {
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', ...command], {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    maxBuffer: Infinity,
  });
  return stdout;
}

/** Works on a copy, because prebuild also rewrites package.json. */
export async function prebuild(folder: string): Promise<void> {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    await cp(path.join(ROOT, name), path.join(folder, name), { recursive: true });
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  await runTool(['expo', 'prebuild', '--no-install'], folder);
}
