import fs from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { NativeModules } from 'react-native';
import Share from 'react-native-share';
import { createDeviceFiles } from '../deviceFiles';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));
// react-native-fs runs unmocked, over a native module backed by a temporary directory.
jest.mock('react-native', () => ({
  NativeEventEmitter: class {},
  NativeModules: {
    RNFSManager: {
      RNFSCachesDirectoryPath: `${require('node:os').tmpdir()}/listwren-files-${process.pid}`,
    },
  },
  Platform: { OS: 'android' },
}));

const { RNFSManager } = NativeModules;
const CACHE_DIRECTORY = RNFSManager.RNFSCachesDirectoryPath;
const TEXT_FILE = { name: 'Trip.txt', mimeType: 'text/plain', content: '[x] Café 🐦' };
const JSON_FILE = { name: 'Trip.json', mimeType: 'application/json', content: '{}' };

const listCacheEntries = () => fs.readdirSync(CACHE_DIRECTORY, { recursive: true });
const getSharedPaths = () => Share.open.mock.lastCall[0].urls.map(url => fileURLToPath(url));
let files;

beforeEach(() => {
  fs.mkdirSync(CACHE_DIRECTORY);
  Object.assign(RNFSManager, {
    getFSInfo: async () => ({ freeSpace: 1e9 }),
    mkdir: async path => fs.mkdirSync(path, { recursive: true }),
    moveFile: async (source, destination) => fs.renameSync(source, destination),
    readFile: async path => fs.readFileSync(path, 'base64'),
    unlink: async path => fs.rmSync(path, { recursive: true }),
    // The Android module parses this path as a URI.
    writeFile: async (path, data) =>
      fs.writeFileSync(fileURLToPath(`file://${path}`), data, 'base64'),
  });
  Share.open.mockReset().mockResolvedValue({ success: true });
  files = createDeviceFiles();
});

afterEach(() => fs.rmSync(CACHE_DIRECTORY, { recursive: true }));

describe('shareFiles', () => {
  test('shares all files in one sheet, as UTF-8', async () => {
    expect(await files.shareFiles([TEXT_FILE, JSON_FILE])).toBe('shared');
    const contents = getSharedPaths().map(path => fs.readFileSync(path, 'utf8'));
    expect(contents).toEqual([TEXT_FILE.content, JSON_FILE.content]);
  });

  test.each(['Beach weekend.txt', 'Trip #2.txt', '100% done.txt', 'a%20b.txt', '買い物 🛒.txt'])(
    'preserves the file name %s',
    async name => {
      await files.shareFiles([{ ...TEXT_FILE, name }]);
      const [path] = getSharedPaths();
      expect(basename(path)).toBe(name);
      expect(fs.existsSync(path)).toBe(true);
    },
  );

  test('resolves to cancelled when the sheet is dismissed', async () => {
    Share.open.mockResolvedValue({ success: false, dismissedAction: true });
    expect(await files.shareFiles([TEXT_FILE])).toBe('cancelled');
    expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
  });

  test('writes nothing without enough free space', async () => {
    RNFSManager.getFSInfo = async () => ({ freeSpace: Buffer.byteLength(TEXT_FILE.content) - 1 });
    expect(await files.shareFiles([TEXT_FILE])).toBe('insufficientSpace');
    expect(listCacheEntries()).toEqual([]);
  });

  test('shares and keeps nothing if the second write fails', async () => {
    RNFSManager.writeFile = jest
      .fn()
      .mockImplementationOnce(RNFSManager.writeFile)
      .mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(files.shareFiles([TEXT_FILE, JSON_FILE])).rejects.toThrow('ENOSPC');
    expect(Share.open).not.toHaveBeenCalled();
    expect(listCacheEntries()).toEqual([]);
  });

  test('rejects an empty array', async () => {
    await expect(files.shareFiles([])).rejects.toThrow('must not be empty');
  });

  test('removes the previous export', async () => {
    await files.shareFiles([TEXT_FILE]);
    await files.shareFiles([JSON_FILE]);
    expect(listCacheEntries()).toEqual(['export', 'export/Trip.json']);
  });

  test('removes the last export at the next launch', async () => {
    await files.shareFiles([TEXT_FILE]);
    createDeviceFiles();
    expect(listCacheEntries()).toEqual([]);
  });
});

describe('pickFiles', () => {
  async function pickFileWith(content) {
    pick.mockResolvedValue([{ uri: 'content://documents/1', name: 'Trip #2.md', size: 12 }]);
    keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
      const path = `${fs.mkdtempSync(`${CACHE_DIRECTORY}/local copy `)}/${fileName}`;
      fs.writeFileSync(path, content);
      return [{ status: 'success', localUri: pathToFileURL(path).href }];
    });
    const [file] = await files.pickFiles();
    return file;
  }

  test('reports the name and size without copying the file', async () => {
    expect(await pickFileWith('')).toMatchObject({ name: 'Trip #2.md', sizeBytes: 12 });
    expect(listCacheEntries()).toEqual([]);
  });

  test('reads UTF-8 text and removes the local copy', async () => {
    const file = await pickFileWith('- [ ] Café');
    expect(await file.readText()).toBe('- [ ] Café');
    expect(listCacheEntries()).toEqual([]);
  });

  test('rejects invalid UTF-8 and removes the local copy', async () => {
    const file = await pickFileWith(Uint8Array.of(0xff, 0xfe, 0x41));
    await expect(file.readText()).rejects.toThrow('Invalid UTF-8');
    expect(listCacheEntries()).toEqual([]);
  });

  test('rejects a read if the file cannot be copied', async () => {
    const file = await pickFileWith('');
    keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'permission denied' }]);
    await expect(file.readText()).rejects.toThrow('keepLocalCopy failed');
  });

  test('resolves to an empty array when the picker is cancelled', async () => {
    pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
    expect(await files.pickFiles()).toEqual([]);
  });

  test('rejects on any other picker error', async () => {
    pick.mockRejectedValue({ code: 'NULL_PRESENTER' });
    await expect(files.pickFiles()).rejects.toEqual({ code: 'NULL_PRESENTER' });
  });
});
