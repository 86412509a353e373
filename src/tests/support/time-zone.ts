import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of process.env, and only the real one changes what Date does.
const { env } = runInThisContext('process');

/** Runs every test of the enclosing file or `describe` in a time zone, such as `Pacific/Auckland`. */
export function runInTimeZone(zone) {
  const original = env.TZ;
  beforeEach(() => {
    env.TZ = zone;
  });
  afterEach(() => {
    if (original === undefined) delete env.TZ;
    else env.TZ = original;
  });
}

/** Changes the time zone in the middle of a test that runs under `runInTimeZone`. */
export function setTimeZone(zone) {
  env.TZ = zone;
}
