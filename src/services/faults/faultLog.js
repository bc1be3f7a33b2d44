// The last faults on this device, newest first. They leave it only when the user shares them.
import isEqual from 'fast-deep-equal';
import {Platform} from 'react-native';
import {version} from '../../../package.json';
import {readFromDevice, saveOnDevice} from '../deviceMemory';
import {createSerialQueue} from '../sync/serialQueue';
import {causeOf} from './causeOf';
import {faultEntryOf} from './faultEntry';

const KEY = 'faults';
const MOST_ENTRIES = 30;

const inTurn = createSerialQueue();
// Entries not yet written. They wait in memory, since storage itself may be what failed.
let unwritten = [];

// A repeat is counted, so that a fault at every sync does not push out the rest.
const withEntry = (log, entry) => {
  const earlier = log.find(({fault}) => isEqual(fault, entry.fault));
  return [
    {...entry, count: entry.count + (earlier?.count ?? 0)},
    ...log.filter(each => each !== earlier),
  ].slice(0, MOST_ENTRIES);
};

const withUnwritten = log => unwritten.reduceRight(withEntry, log ?? []);

/** `where` is the code's own name for the place, such as "Sync". It never rejects. */
export const logFault = (where, error) =>
  inTurn(async () => {
    const isFull = causeOf(error) === 'full';
    const fault = {where, version, isFull, ...faultEntryOf(error)};
    const at = new Date().toISOString();
    unwritten = withEntry(unwritten, {fault, at, count: 1});
    await saveOnDevice(KEY, withUnwritten(await readFromDevice(KEY)));
    unwritten = [];
  }).catch(() => {});

/** Each entry is `{at, count, fault: {where, version, isFull, kind, frames}}`. */
export const readFaultLog = () =>
  inTurn(async () =>
    withUnwritten(await readFromDevice(KEY).catch(() => null)),
  );

const textOfEntry = ({at, count, fault}) =>
  [
    `${at} ×${count} in ${fault.version}`,
    `${fault.where}: ${fault.kind}${fault.isFull ? ' (device full)' : ''}`,
    ...fault.frames.map(frame => `  at ${frame}`),
  ].join('\n');

export const faultLogText = log =>
  [`Tiling Quotes ${version} on ${Platform.OS}`, ...log.map(textOfEntry)].join(
    '\n\n',
  );
