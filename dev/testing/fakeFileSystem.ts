/**
 * An in-memory `@dr.pogodin/react-native-fs` with the stricter behaviour of the two platforms:
 * a missing source or directory rejects, and so does an existing destination.
 */
export const CachesDirectoryPath = '/app/cache';
export const DocumentDirectoryPath = '/app/documents';

/** File contents by absolute path. */
export const fileContents = new Map<string, string>();
const directories = new Set<string>();

export function resetFileSystem(): void {
  fileContents.clear();
  directories.clear();
}

export async function exists(path: string): Promise<boolean> {
  return [...fileContents.keys()].some(key => key === path || key.startsWith(`${path}/`));
}

export async function mkdir(path: string): Promise<void> {
  directories.add(path);
}

/** A file's `mtime` follows the order in which the files were written. */
export async function readDir(directoryPath: string) {
  return [...fileContents.keys()]
    .map((path, index) => ({ path, name: path.replace(/.*\//, ''), mtime: new Date(index) }))
    .filter(({ path, name }) => path === `${directoryPath}/${name}`);
}

export async function unlink(path: string): Promise<void> {
  if (!(await exists(path))) {
    throw new Error(`ENOENT: ${path}`);
  }
  [...fileContents.keys()]
    .filter(key => key === path || key.startsWith(`${path}/`))
    .forEach(key => fileContents.delete(key));
}

export async function copyFile(sourcePath: string, destinationPath: string): Promise<void> {
  const content = fileContents.get(sourcePath);
  if (content === undefined || !directories.has(destinationPath.replace(/\/[^/]*$/, ''))) {
    throw new Error(`ENOENT: ${sourcePath} to ${destinationPath}`);
  }
  if (fileContents.has(destinationPath)) {
    throw new Error(`EEXIST: ${destinationPath}`);
  }
  fileContents.set(destinationPath, content);
}

export async function moveFile(sourcePath: string, destinationPath: string): Promise<void> {
  await copyFile(sourcePath, destinationPath);
  fileContents.delete(sourcePath);
}

export const downloadFile = jest.fn();
