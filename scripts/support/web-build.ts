import { runTool } from './run';

/** Runs on different ports share no folder, so they can go side by side. */
const port = Number(process.env.E2E_PORT ?? 4100);

export const webBuild = {
  port,
  folder: `dist-${port}`,
  url: `http://127.0.0.1:${port}`,
  serveArgs: ['-s', `dist-${port}`, '-l', `tcp://127.0.0.1:${port}`, '--no-clipboard', '-L'],
};

/** Exports the production web build, with the billing stand-in in place of the stores. */
export function exportWebBuild(): void {
  runTool('expo/bin/cli', ['export', '--platform', 'web', '--output-dir', webBuild.folder], {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_LOCAL_BILLING: '1',
  });
}
