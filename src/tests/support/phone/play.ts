/** From Home to the first set. */
export async function startLifting(app) {
  await app.tap('Start workout');
  await app.tap('Skip warm-up');
}

/** Logs the set on screen, with 60 wherever there is no weight yet. */
export async function logSet(app) {
  if (app.has('Skip rest')) await app.tap('Skip rest');
  await app.tap('Set done');
  if (app.has('Log set')) {
    await app.type(/^Weight in kg/, '60');
    await app.tap('Log set');
  }
}

/** Logs every remaining set, and returns how many there were. */
export async function logAllSets(app) {
  let sets = 0;
  do {
    await logSet(app);
    sets++;
  } while (app.has('Skip rest'));
  return sets;
}
