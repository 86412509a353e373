// The app's rules without its screens: one JSON request a line in, one JSON answer a line out.
import { createInterface } from 'node:readline';

import { answerTo } from './engine/answer';

createInterface({ input: process.stdin, crlfDelay: Infinity }).on('line', (line) => {
  if (line.trim() !== '') process.stdout.write(`${JSON.stringify(answerTo(line))}\n`);
});
