import assert from 'node:assert/strict';
import {test} from 'node:test';

import {addDays, dayAt, daysBetween, formatLongDay} from './index.js';

for (const zone of [
  'Europe/London',
  'Pacific/Auckland',
  'America/Los_Angeles',
]) {
  test(`days do not slip on a device set to ${zone}`, () => {
    process.env.TZ = zone;
    const issued = dayAt('2026-07-01T00:30:00+01:00', 'Europe/London');
    assert.equal(issued, '2026-07-01');
    assert.equal(formatLongDay(issued), '1 July 2026');
    assert.equal(addDays('2026-10-20', 14), '2026-11-03');
    assert.equal(daysBetween('2026-10-20', '2026-11-03'), 14);
  });
}
