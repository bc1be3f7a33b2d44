// expo-file-system's native side, on a real temporary folder.
import fs from 'node:fs';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {folders} from '../device';
import {deviceFetch} from './network';

export const uriOf = path => pathToFileURL(path).href;

class Entry {
  constructor(uri) {
    this.uri = uri;
  }
  validatePath() {
    // Throws for a bare path, as the real module does.
    this.path = fileURLToPath(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, {recursive: true});
  }
}

class FileSystemDirectory extends Entry {
  listAsRecords() {
    return fs.readdirSync(this.path, {withFileTypes: true}).map(entry => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(`${this.path}/${entry.name}`),
    }));
  }
  create({intermediates, idempotent} = {}) {
    if (!(idempotent && this.exists)) {
      if (this.exists) {
        throw new Error('The directory already exists');
      }
      fs.mkdirSync(this.path, {recursive: Boolean(intermediates)});
    }
  }
}

class FileSystemFile extends Entry {
  write(content) {
    if (typeof content !== 'string' && !ArrayBuffer.isView(content)) {
      throw new Error('The content must be a string or a typed array');
    }
    fs.writeFileSync(this.path, content);
  }
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }
  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }
  async copy(target, {overwrite} = {}) {
    fs.copyFileSync(
      this.path,
      target.path,
      overwrite ? 0 : fs.constants.COPYFILE_EXCL,
    );
  }
  async move(target, options) {
    await this.copy(target, options);
    this.delete();
  }
}

export const FileSystem = {
  FileSystemDirectory,
  FileSystemFile,
  addListener: () => ({remove: () => {}}),
  downloadFileAsync: async (url, target, {headers, idempotent} = {}) => {
    if (target.exists && !idempotent) {
      throw new Error('The destination already exists');
    }
    const reply = await deviceFetch(url, {headers});
    if (!reply.ok) {
      throw new Error(`Unable to download a file: status ${reply.status}`);
    }
    fs.writeFileSync(target.path, new Uint8Array(await reply.arrayBuffer()));
    return target.uri;
  },
  cacheDirectory: `${uriOf(folders.cache)}/`,
  documentDirectory: `${uriOf(folders.documents)}/`,
};
