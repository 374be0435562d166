import { uuidGenerator } from '../../../services/idGenerator';
import { exportLists } from '../exportLists';
import { commitImport, previewImport } from '../importLists';
import { readImportFiles } from '../readImportFiles';

export const createPickedFile = (name, content) => ({
  name,
  sizeBytes: Buffer.byteLength(content),
  // The text passes through UTF-8, as it does on a device.
  readText: async () => Buffer.from(content).toString(),
});

export const createTextFile = (title, itemCount) =>
  createPickedFile(
    `${title}.txt`,
    Array.from({ length: itemCount }, (_, index) => `Item ${index + 1}`).join('\n'),
  );

const getServices = ({ clock }) => ({ clock, idGenerator: uuidGenerator });

export const readFiles = (device, files, options = {}) =>
  readImportFiles(getServices(device), files, { fallbackTitle: 'Imported list', ...options });

export const previewFiles = async (device, files) =>
  previewImport(device.stores, getServices(device), await readFiles(device, files));

export const importFiles = async (device, files, scope = 'all') =>
  commitImport(device.stores, getServices(device), await readFiles(device, files), scope);

/** Returns the result of an export, and the files that reached the share sheet. */
export const runExport = async ({ stores, clock }, request = {}) => {
  const shareFiles = jest.fn().mockResolvedValue('shared');
  const result = await exportLists(
    stores,
    { clock, files: { shareFiles } },
    { format: 'both', ...request },
  );
  return { result, files: shareFiles.mock.calls.flat(2) };
};

export const exportAsPickedFile = async (device, format = 'backup') => {
  const { files } = await runExport(device, { format });
  return createPickedFile(files[0].name, files[0].content);
};
