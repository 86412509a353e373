import { buildApp } from './app';
import { readSettings } from './config/env';
import { realStores } from './stores';

try {
  const settings = readSettings(process.env);
  const stores = realStores(settings);
  const app = await buildApp(settings, stores, process.stdout);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  for (const [platform, verify] of Object.entries(stores)) {
    if (!verify) app.log.warn(`No store credentials for ${platform}: it answers "unavailable".`);
  }
  await app.listen({ host: settings.HOST, port: settings.PORT });
} catch (error) {
  console.error(`The server could not start.\n${error instanceof Error ? error.message : error}`);
  process.exit(1);
}
