const DATABASE_NAME = 'miftah-device';
const STORE_NAME = 'files';

interface FileEntry {
  blob: Blob;
  url: string;
}

function awaitRequest<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Files by path, persisted in IndexedDB and mirrored in memory for synchronous reads. */
export class FileStore {
  private readonly entries = new Map<string, FileEntry>();

  private constructor(private readonly database: IDBDatabase) {}

  static async open(): Promise<FileStore> {
    const request = indexedDB.open(DATABASE_NAME);
    request.onupgradeneeded = () =>
      request.result.createObjectStore(STORE_NAME, { keyPath: 'path' });
    const store = new FileStore(await awaitRequest(request));
    const records: { path: string; blob: Blob }[] = await awaitRequest(
      store.database.transaction(STORE_NAME).objectStore(STORE_NAME).getAll(),
    );
    records.forEach(({ path, blob }) => store.addEntry(path, blob));
    return store;
  }

  listPaths(): string[] {
    return [...this.entries.keys()];
  }

  findFile(path: string): FileEntry | undefined {
    return this.entries.get(path);
  }

  readFile(path: string): FileEntry {
    const entry = this.findFile(path);
    if (!entry) {
      throw new Error(`stored file ${path} does not exist`);
    }
    return entry;
  }

  async writeFile(path: string, blob: Blob): Promise<void> {
    await this.commitChange(store => store.put({ path, blob }));
    this.addEntry(path, blob);
  }

  async deleteFile(path: string): Promise<void> {
    await this.commitChange(store => store.delete(path));
    this.entries.delete(path);
  }

  private addEntry(path: string, blob: Blob): void {
    this.entries.set(path, { blob, url: URL.createObjectURL(blob) });
  }

  private commitChange(applyChange: (store: IDBObjectStore) => void): Promise<void> {
    return new Promise((resolve, reject) => {
      const transaction = this.database.transaction(STORE_NAME, 'readwrite');
      transaction.oncomplete = () => resolve();
      transaction.onabort = () => reject(transaction.error);
      applyChange(transaction.objectStore(STORE_NAME));
    });
  }
}
