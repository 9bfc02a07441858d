import type { PickedFile } from './filePicker';

export function pickSpreadsheet(): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = '.csv,.tsv,.txt,.xlsx';
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      // A copy, so that what is imported is what was previewed even if the file is saved again.
      const read = async (): Promise<Blob> => new Blob([await file!.arrayBuffer()]);
      resolve(file ? { name: file.name, size: file.size, read } : null);
    });
    input.click();
  });
}
