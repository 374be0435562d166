import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { once, sumBy } from 'es-toolkit';
import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import type { Files, OutputFile, PickedFile } from './files';

// On Android, react-native-share's FileProvider covers the cache directory but not documents.
const EXPORT_DIRECTORY = `${RNFS.CachesDirectoryPath}/export`;
const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;
const FILE_SCHEME = 'file://';

const toFileUrl = (path: string) => FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
const toPath = (fileUrl: string) => decodeURIComponent(fileUrl.slice(FILE_SCHEME.length));

async function removeTemporaryDirectory(path: string) {
  try {
    await RNFS.unlink(path);
  } catch {
    // `unlink` rejects if `path` is absent. The system evicts any cache files that remain.
  }
}

async function hasSpaceFor(files: OutputFile[]) {
  const { freeSpace } = await RNFS.getFSInfo();
  return freeSpace > sumBy(files, file => file.content.length) * MAX_UTF8_BYTES_PER_CODE_UNIT;
}

/** Returns the path of the written file. */
async function writeExportFile(file: OutputFile) {
  // On Android, `writeFile` parses its path as a URI, which corrupts "#" and "%". `moveFile` does not.
  const stagingPath = `${EXPORT_DIRECTORY}/staging`;
  const path = `${EXPORT_DIRECTORY}/${file.name}`;
  await RNFS.writeFile(stagingPath, file.content, 'utf8');
  await RNFS.moveFile(stagingPath, path);
  return path;
}

/** Writes all of `files` or none, and returns their paths. */
async function writeExportFiles(files: OutputFile[]) {
  try {
    await RNFS.mkdir(EXPORT_DIRECTORY);
    const paths: string[] = [];
    for (const file of files) {
      paths.push(await writeExportFile(file));
    }
    return paths;
  } catch (error) {
    await removeTemporaryDirectory(EXPORT_DIRECTORY);
    throw error;
  }
}

const shareFiles: Files['shareFiles'] = async files => {
  if (files.length === 0) {
    // On iOS, `Share.open` never settles when `urls` is empty.
    throw new Error('files must not be empty.');
  }
  await removeTemporaryDirectory(EXPORT_DIRECTORY);
  if (!(await hasSpaceFor(files))) {
    return 'insufficientSpace';
  }
  const paths = await writeExportFiles(files);
  // Both platforms derive each file's MIME type from its extension.
  const { success } = await Share.open({ urls: paths.map(toFileUrl), failOnCancel: false });
  return success ? 'shared' : 'cancelled';
};

/** Consumes `uri`: on iOS, `keepLocalCopy` moves the picker's temporary copy. */
async function readPickedFile(uri: string) {
  const [localCopy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (localCopy.status === 'error') {
    // `copyError` is omitted because it can contain the user's file name.
    throw new Error('keepLocalCopy failed for the picked file.');
  }
  const path = toPath(localCopy.localUri);
  try {
    return await RNFS.readFile(path, 'utf8');
  } finally {
    // `keepLocalCopy` creates a new parent directory on each call.
    await removeTemporaryDirectory(path.slice(0, path.lastIndexOf('/')));
  }
}

async function pickFiles(): Promise<PickedFile[]> {
  try {
    // No type filter: Android providers report inconsistent MIME types for Markdown and CSV.
    const documents = await pick({ mode: 'import', allowMultiSelection: true });
    return documents.map(({ name, size, uri }) => ({
      name: name ?? '',
      sizeBytes: size ?? 0,
      readText: once(() => readPickedFile(uri)),
    }));
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return [];
    }
    throw error;
  }
}

/**
 * Exported files are removed at the next export or launch, because on Android the receiving app
 * can read them after `Share.open` has resolved.
 */
export function createDeviceFiles(): Files {
  void removeTemporaryDirectory(EXPORT_DIRECTORY);
  return { shareFiles, pickFiles };
}
