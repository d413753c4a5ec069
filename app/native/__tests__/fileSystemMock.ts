// The part of expo-file-system that the adapters use, over a real temporary directory.
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

export const FileMode = { ReadWrite: 'rw' };
export const Paths = { document: '', cache: '', availableDiskSpace: 123 };

/** Gives each test empty document and cache directories. */
export function setUpFileSystem() {
  let rootDirectory;
  beforeEach(() => {
    rootDirectory = fs.mkdtempSync(join(tmpdir(), 'asatori-'));
    for (const name of ['document', 'cache']) {
      Paths[name] = join(rootDirectory, name);
      fs.mkdirSync(Paths[name]);
    }
  });
  afterEach(() => fs.rmSync(rootDirectory, { recursive: true }));
}

class Entry {
  constructor(...segments) {
    this.path = join(...segments.map((segment) => segment.replace('file://', '')));
    this.uri = `file://${this.path}`;
    this.name = basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  write(bytes) {
    fs.writeFileSync(this.path, bytes);
  }

  moveSync(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.path} exists`);
    fs.renameSync(this.path, destination.path);
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadWrite ? 'r+' : 'r');
    return {
      offset: 0,
      get size() {
        return fs.fstatSync(descriptor).size;
      },
      readBytes(length) {
        const bytes = new Uint8Array(length);
        this.offset += fs.readSync(descriptor, bytes, 0, length, this.offset);
        return bytes;
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

export class Directory extends Entry {
  get size() {
    if (!this.exists) return null;
    return this.list().reduce((total, file) => total + fs.statSync(file.path).size, 0);
  }

  create({ idempotent = false } = {}) {
    fs.mkdirSync(this.path, { recursive: idempotent });
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new File(this.path, name));
  }
}
