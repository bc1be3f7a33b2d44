// The camera, the photo library, and what resizes and captures pictures.
import {Buffer} from 'node:buffer';
import {randomUUID} from 'node:crypto';
import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {Platform} from 'react-native';
import {device, folders} from '../device';
import {uriOf} from './fileSystem';

// Whole files of one colour, small enough to write here, which the server can decode.
const JPEG = Buffer.from(
  '/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAAEAAgDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAABf/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AIoAdCv/2Q==',
  'base64',
);
const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAECAIAAAA8r+mnAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAEUlEQVQImWMQMI/BihioJwEA8dEUYUiiSHAAAAAASUVORK5CYII=',
  'base64',
);

export const examplePicture = {
  bytes: PNG,
  type: 'image/png',
  fileName: 'logo.png',
  width: 8,
  height: 4,
};

const SENSOR = {width: 3024, height: 4032};

const writeTempFile = bytes => {
  const path = join(folders.elsewhere, randomUUID());
  writeFileSync(path, bytes);
  return path;
};

export const ImagePicker = {
  launchImageLibrary: (options, answer) => {
    const assets = device.library.map(({bytes, type, ...asset}) => ({
      ...asset,
      uri: uriOf(writeTempFile(bytes)),
      type: Platform.OS === 'ios' ? type.replace('jpeg', 'jpg') : type,
    }));
    answer(assets.length > 0 ? {assets} : {didCancel: true});
  },
};

export const RNCameraKitModule = {
  // On Android this never settles.
  requestDeviceCameraAuthorization: () =>
    new Promise(
      resolve => Platform.OS === 'ios' && resolve(device.allowed.camera),
    ),
  capture: async () => {
    if (!device.allowed.camera) {
      throw new Error('The camera is not available');
    }
    if (!device.hasCameraStarted) {
      return new Promise(() => {});
    }
    const size = Platform.OS === 'android' ? {width: 390, height: 520} : SENSOR;
    return {uri: uriOf(writeTempFile(JPEG)), name: 'capture.jpg', ...size};
  },
};

export const PermissionsAndroid = {
  requestPermission: async name =>
    name === 'android.permission.CAMERA' && device.allowed.camera
      ? 'granted'
      : 'never_ask_again',
};

export const ExpoImageManipulator = {
  manipulate: uri => {
    const bytes = readFileSync(fileURLToPath(uri));
    const context = {
      size: SENSOR,
      resize: size => Object.assign(context, {size}),
      release: () => {},
      renderAsync: async () => ({
        ...context.size,
        release: () => {},
        saveAsync: async () => ({
          uri: uriOf(writeTempFile(bytes)),
          ...context.size,
        }),
      }),
    };
    return context;
  },
};

export const RNViewShot = {
  captureRef: async () =>
    Platform.OS === 'ios' ? writeTempFile(JPEG) : uriOf(writeTempFile(JPEG)),
};
