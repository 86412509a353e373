import { ensureChromium } from './support/chromium';
import { runTool } from './support/run';
import { exportWebBuild } from './support/web-build';

ensureChromium();
exportWebBuild();
runTool('@playwright/test/cli', ['test', ...process.argv.slice(2)]);
