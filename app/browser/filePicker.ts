import type { FileKind, PickedFile } from '../src/types/adapters';

const ACCEPTED_TYPES: Record<FileKind, string> = {
  image: 'image/png,image/jpeg,image/webp',
  pdf: 'application/pdf',
  spreadsheet: '.csv,.tsv,.txt,.xlsx',
};

export function pickFile(kind: FileKind): Promise<PickedFile | null> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    const resolveChoice = (): void => {
      const file = input.files?.[0];
      resolve(file ? { name: file.name, sizeBytes: file.size, formPart: file } : null);
      input.remove();
    };
    input.type = 'file';
    input.accept = ACCEPTED_TYPES[kind];
    input.hidden = true;
    input.addEventListener('change', resolveChoice);
    input.addEventListener('cancel', resolveChoice);
    // Safari sends no event to a detached input.
    document.body.append(input);
    input.click();
  });
}
