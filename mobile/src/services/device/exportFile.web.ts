import type { ExportOutcome, TextFile } from './exportFile';

const KEEP_MS = 60_000;

export async function exportFile({ name, type, text }: TextFile): Promise<ExportOutcome> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new File([text], name, { type }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
  return 'saved';
}
