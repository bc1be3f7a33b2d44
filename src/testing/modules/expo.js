// The parts of Expo's runtime that its libraries import, mainly `requireNativeModule`.
import {randomUUID} from 'node:crypto';
import {FileSystem} from './fileSystem';
import {ExpoImageManipulator} from './pictures';
import {ExpoLocation} from './system';

const linked = {ExpoImageManipulator, ExpoLocation, FileSystem};

export const requireNativeModule = name => {
  if (!linked[name]) {
    throw new Error(`Cannot find native module '${name}'`);
  }
  return linked[name];
};

export {Platform} from 'react-native';
export const uuid = {v4: randomUUID};
export const createPermissionHook = () => {};
