import type { Files, OutputFile, PickedFile } from '../../src/services/files';

const downloadFile = ({ name, mimeType, content }: OutputFile) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  link.click();
};

const toPickedFile = (file: File): PickedFile => ({
  name: file.name,
  sizeBytes: file.size,
  // Like the phone's decoder, this one rejects invalid UTF-8 and keeps a byte-order mark.
  readText: async () =>
    new TextDecoder('utf-8', { fatal: true, ignoreBOM: true }).decode(await file.arrayBuffer()),
});

/** Downloads files in place of the share sheet, and picks them with a file input. */
export const browserFiles: Files = {
  shareFiles: async files => {
    files.forEach(downloadFile);
    return 'shared';
  },
  pickFiles: () =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.multiple = true;
      input.addEventListener('change', () => resolve([...(input.files ?? [])].map(toPickedFile)));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),
};
