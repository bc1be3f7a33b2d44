// The clashes that wait for someone to pick, each as `{type, record, clash}`.
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {valuesOf} from './shardedMap.js';
import {RECORD_TYPES} from './types/index.js';

export const clashesOn = (type, record) =>
  (record?.clashes ?? []).map(clash => ({type, record, clash}));

// Remembered by shard, so a save looks again at only the few records beside it.
const clashingInShard = memoizeByRef(shard =>
  valuesOf([shard]).filter(({clashes}) => clashes),
);
const clashingIn = memoizeByRef(map => map.flatMap(clashingInShard));

export const clashesIn = recordIndex =>
  Object.keys(RECORD_TYPES).flatMap(type =>
    clashingIn(recordIndex[type]).flatMap(record => clashesOn(type, record)),
  );

export const isJoinedText = (record, name) =>
  Boolean(
    record?.clashes?.some(({path, isJoined}) => isJoined && path === name),
  );
