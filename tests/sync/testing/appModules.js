// Module hooks that let Node import the app's services as its bundlers do. Those that
// need React Native are replaced.
import {extname} from 'node:path';
import {pathToFileURL} from 'node:url';
import aliases from '../../../aliases.cjs';

const REPLACED = ['~native/files', '~utils/newId', './syncTriggers'];

const SOURCE = new URL('../../../src/', import.meta.url).href;

export const resolve = (name, context, next) => {
  if (!context.parentURL?.startsWith(SOURCE) || !/^[~.]/.test(name)) {
    return next(name, context);
  }
  if (REPLACED.includes(name)) {
    return next(new URL('phoneServices.js', import.meta.url).href, context);
  }
  const path = name
    .replace(/^~core\/\w+$/, '$&/index')
    .replace(/^~\w+/, alias => pathToFileURL(aliases[alias]).href);
  return next(extname(path) ? path : `${path}.js`, context);
};
