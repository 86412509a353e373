import { spawnSync } from 'node:child_process';

/** Runs a package's command line with this Node, and ends this process if it fails. */
export function runTool(entry: string, args: string[], env: Record<string, string> = {}): void {
  const { status } = spawnSync(process.execPath, [require.resolve(entry), ...args], {
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
