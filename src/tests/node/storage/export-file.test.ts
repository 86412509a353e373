import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import {
  exportText,
  MAX_FILE_BYTES,
  rawCopyText,
  readExport,
  REFUSALS,
} from '@/data/transfer/export-file';
import { historyOf } from '@/tests/support/history';

import { dataOf, message } from './launch';

const file = {
  ...dataOf(historyOf(1 / 13)),
  chat: [message(1, 'Café 💪 “why” {so} [light]?\r\n\\'), message(2)],
  exportedAt: '2027-01-11T10:00:00.000Z',
};
const text = exportText(file);
const pretty = JSON.stringify(JSON.parse(text), null, 2);
const read = (contents) => readExport(Buffer.from(contents));

const MOMENT = /\d{4}-\d\d-\d\dT[\d:.]+Z/g;
const inIndia = (moment) =>
  new Date(Date.parse(moment) + 5.5 * 3_600_000).toISOString().replace('Z', '+05:30');

const sortedKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value;

test.each([
  ['as exported', text],
  ['with a byte-order mark', `\ufeff${text}`],
  ['reformatted', `\n${pretty}\n\n`],
  ['with Windows line ends', pretty.replace(/\n/g, '\r\n')],
  ['with sorted keys and tabs', JSON.stringify(JSON.parse(text), sortedKeys, '\t')],
  ['with times in another zone', text.replace(MOMENT, inIndia)],
  ['with a space in its times', text.replace(MOMENT, (moment) => moment.replace('T', ' '))],
  ['as Windows-1252', Buffer.from(text, 'latin1')],
  ['as UTF-16', Buffer.from(`\ufeff${pretty}`, 'utf16le')],
  ['as big-endian UTF-16', Buffer.from(`\ufeff${pretty}`, 'utf16le').swap16()],
])('a file restores the same %s', (_, contents) => {
  expect(read(contents)).toEqual({ kind: 'valid', file });
});

test.each([
  ['nothing', ' \n', 'empty'],
  ['a photo', Buffer.from([0xff, 0xd8, 0xff, 0xe0, 0, 16]), 'encoding'],
  ['letters that lost their encoding', Buffer.from(pretty, 'latin1'), 'encoding'],
  ['a spreadsheet', 'date,exercise,kg\n2027-01-04,Squat,100', 'foreign'],
  ['another app’s JSON', '{"app":"other","version":9}', 'foreign'],
  ['a list', '[]', 'foreign'],
  ['null', 'null', 'foreign'],
  ['a raw copy', rawCopyText({}), 'rawCopy'],
  ['a stray comma', text.replace('"archive":[', '"archive":[,'), 'garbled'],
  ['two exports', text + text, 'garbled'],
  ['a newer format', '{"app":"adaptive-workout-plan","version":3,"other":[]}', 'newer'],
  ['over 50 MB', Buffer.alloc(MAX_FILE_BYTES + 1), 'tooLarge'],
])('a file holding %s is refused by its cause', (_, contents, cause) => {
  expect(read(contents)).toEqual({ kind: 'refused', message: REFUSALS[cause] });
});

test('a file cut off anywhere is called cut off', () => {
  const cuts = fc.oneof(
    fc.integer({ min: 1, max: text.length - 1 }),
    fc.integer({ min: text.length - 250, max: text.length - 1 }),
  );
  fc.assert(
    fc.property(cuts, (length) => {
      expect(read(text.slice(0, length)).message).toBe(REFUSALS.cutOff);
    }),
    { seed: 6, numRuns: 150 },
  );
});

const firstSession = ({ block }) => block.weeks[0].sessions.find(({ status }) => status === 'done');
const firstSet = (record) => firstSession(record).items[0];

test.each([
  [(f) => delete f.archive, 'in the file, “archive” is missing'],
  [(f) => (f.version = '1'), 'in the file, “version” has a value that cannot be used'],
  [(f) => delete f.training.profile.injuries, 'in your set-up, “injuries” is missing'],
  [(f) => (f.training.profile.trainingDays = [1]), '“trainingDays” is out of range'],
  [(f) => (f.training.profile.trainingDays = [1, 1]), '“trainingDays” lists a day twice'],
  [(f) => (f.training.profile.heaviestDumbbell = 0), '“heaviestDumbbell” is out of range'],
  [(f) => (f.training.profile.equipment = ['sled']), '“equipment” has a value that cannot'],
  [(f) => (firstSet(f.training).actualLoad = 501), 'current block, “actualLoad” is out of range'],
  [(f) => (firstSet(f.archive[0]).actualLoad = -5), 'earlier block 1, “actualLoad” is out of'],
  [(f) => (firstSet(f.training).actualLoad = '65,5'), '“actualLoad” has a value that cannot'],
  [(f) => (firstSet(f.training).actualReps = 101), 'reps that are missing or out of range'],
  [(f) => (firstSet(f.training).actualReps = null), 'reps that are missing or out of range'],
  [(f) => (firstSet(f.training).repRange = [9, 3]), '“repRange” runs backwards'],
  [(f) => (firstSet(f.training).exerciseId = 'constructor'), 'an exercise that this app lacks'],
  [(f) => (firstSession(f.training).date = '2027-02-30'), '“date” has a value that cannot'],
  [(f) => (f.chat[0].createdAt = '2027-01-11T10:00:00'), '“createdAt” has a value that cannot'],
  [(f) => (f.training.block.archetypeId = 'yoga'), 'a goal that this app lacks'],
  [(f) => f.training.block.weeks.pop(), 'does not have weeks 1 to 4'],
  [(f) => f.training.block.weeks[1].sessions.push(firstSession(f.training)), 'a workout twice'],
  [(f) => (f.training.changes = f.archive[0].changes), 'holds entries of another block'],
  [(f) => (f.training.workout = { sessionId: 'x', warmedUp: true, rest: null }), 'does not hold'],
  [(f) => (firstSession(f.training).status = 'inProgress'), 'which workout is running'],
  [(f) => f.archive.push(f.archive[0]), 'lists a block twice'],
  [(f) => (f.archive[0].block.status = 'active'), 'two current blocks'],
  [(f) => f.chat.push(f.chat[0]), 'lists a coach message twice'],
  [(f) => (f.chat[1].role = 'admin'), 'in coach message 2, “role”'],
])('edit %# is refused, saying where', (edit, cause) => {
  const edited = JSON.parse(text);
  edit(edited);
  expect(read(JSON.stringify(edited)).message).toContain(cause);
});

// The fixtures stand for the files that users already hold. Once released, they never change.
test.each([1, 2])('a format-%i export restores with every field', (format) => {
  const contents = readFileSync(`${__dirname}/format-${format}.json`);
  const { app, version, ...records } = JSON.parse(contents.toString());
  expect([app, version]).toEqual(['adaptive-workout-plan', format]);
  expect(readExport(contents)).toEqual({ kind: 'valid', file: records });
});
