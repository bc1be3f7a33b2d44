import {AxiosError} from 'axios';
import fc from 'fast-check';
import {causeOf} from './causeOf';
import {faultEntryOf} from './faultEntry';
import {logFault, readFaultLog} from './faultLog';

const answered = status =>
  new AxiosError('Pat Example', 'ERR_BAD_RESPONSE', {}, {}, {status});

test('nothing that an error says reaches its entry', () => {
  const line = fc.oneof(
    fc.string(),
    fc.constant('    at Pat (https://pat.example/Pat.js:4:2)'),
    fc.constant('Pat@Pat.js:4:2'),
  );
  fc.assert(
    fc.property(fc.array(line), lines => {
      const text = ['Pat', ...lines].join('\n');
      const error = Object.assign(new Error(text), {code: text, cause: text});
      for (const thrown of [error, text, {name: text}, [text], null]) {
        expect(JSON.stringify(faultEntryOf(thrown))).not.toContain('Pat');
      }
    }),
    {seed: 1, numRuns: 50},
  );
});

test.each([
  [
    '    at async save (https://pat.example/assets/app-1.js:1:23)',
    'save app-1.js:1:23',
  ],
  ['    at https://pat.example/assets/app-1.js:1:23', '? app-1.js:1:23'],
  ['save@https://pat.example/assets/app-1.js:1:23', 'save app-1.js:1:23'],
  [
    '    at save (address at index.android.bundle:1:23)',
    'save index.android.bundle:1:23',
  ],
  [
    '    at save (address at /var/Pat’s phone/main.jsbundle:1:23)',
    'save main.jsbundle:1:23',
  ],
])('%s keeps only its function, file and position', (stack, frame) =>
  expect(faultEntryOf({message: '', stack}).frames).toEqual([frame]),
);

test('the log keeps the last 30 faults, and counts a repeat', async () => {
  const error = answered(500);
  for (let at = 0; at < 40; at++) {
    logFault(`Place ${at}`, error);
    logFault('Sync', error);
  }
  const log = await readFaultLog();
  expect(log).toHaveLength(30);
  expect(log[0]).toMatchObject({
    count: 40,
    fault: {where: 'Sync', kind: 'AxiosError ERR_BAD_RESPONSE 500'},
  });
  expect(log.at(-1).fault.where).toBe('Place 11');
});

test.each([
  ['offline', new AxiosError('Network Error')],
  ['offline', answered(502)],
  ['fault', answered(500)],
  ['serverFull', answered(507)],
  ['fault', new TypeError('undefined is not a function')],
  ['fault', undefined],
  ['full', {name: 'QuotaExceededError', message: ''}],
  ['full', new Error('database or disk is full (code 13 SQLITE_FULL)')],
  ['full', new Error('write failed: ENOSPC (No space left on device)')],
  [
    'full',
    new Error('“1.img” couldn’t be saved because there isn’t enough space.'),
  ],
])('the cause is %s for %s', (cause, error) =>
  expect(causeOf(error)).toBe(cause),
);
