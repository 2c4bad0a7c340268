import { createFakeState } from "./fakeState";

export const DOCUMENT_DIRECTORY = "file:///documents";

export const fileSystem = createFakeState(() => ({
  /** Bytes by URI. */
  files: new Map(),
  directories: new Set(),
  isFull: false,
  isAccessible: true,
}));

function assertAccessible() {
  if (!fileSystem.isAccessible) throw new Error("Operation not permitted");
}

class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}/${name}`;
  }

  get exists() {
    assertAccessible();
    return fileSystem.directories.has(this.uri);
  }

  create() {
    if (this.exists) throw new Error(`Directory already exists: ${this.uri}`);
    fileSystem.directories.add(this.uri);
  }

  delete() {
    if (!fileSystem.directories.delete(this.uri)) throw new Error(`No such path: ${this.uri}`);
    for (const uri of fileSystem.files.keys()) {
      if (uri.startsWith(`${this.uri}/`)) fileSystem.files.delete(uri);
    }
  }
}

class File {
  constructor(parentOrUri, name) {
    this.parentDirectory = name ? parentOrUri : undefined;
    this.uri = name ? `${parentOrUri.uri}/${name}` : parentOrUri;
  }

  get exists() {
    assertAccessible();
    return fileSystem.files.has(this.uri);
  }

  /** The native write is not atomic: a failure leaves a truncated file. */
  write(bytes) {
    if (!this.parentDirectory.exists) throw new Error(`No parent directory: ${this.uri}`);
    fileSystem.files.set(this.uri, fileSystem.isFull ? bytes.slice(0, 1) : bytes);
    if (fileSystem.isFull) throw new Error("No space left on device");
  }

  rename(name) {
    const bytes = fileSystem.files.get(this.uri);
    this.delete();
    this.uri = `${this.parentDirectory.uri}/${name}`;
    fileSystem.files.set(this.uri, bytes);
  }

  delete() {
    if (!fileSystem.files.delete(this.uri)) throw new Error(`No such path: ${this.uri}`);
  }
}

jest.doMock("expo-file-system", () => ({
  Directory,
  File,
  Paths: { document: { uri: DOCUMENT_DIRECTORY } },
}));
