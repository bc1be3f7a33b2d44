// The unresolved clashes, each as `{type, record, clash}`.
import {memoizeByRef} from '../utils/memoizeByRef.js';
import {valuesOf} from './shardedMap.js';
import {RECORD_TYPES} from './types/index.js';

export const clashesOn = (type, record) =>
  (record?.clashes ?? []).map(clash => ({type, record, clash}));

// Cached by shard, so a save rescans only the few records in its shard.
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
