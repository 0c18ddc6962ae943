import type { Files } from '../../../src/services/Files';
import { encodeUploadImage, readBlob, toLocalFile } from './blobFiles';

function pickFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

export const browserFiles: Files = {
  async pickCsv() {
    const file = await pickFile('.csv,.tsv,.txt');
    return file && toLocalFile(file, file.name);
  },
  async pickPhoto() {
    const file = await pickFile('image/*');
    const bitmap = file && (await createImageBitmap(file));
    return bitmap && encodeUploadImage(bitmap, bitmap.width, bitmap.height);
  },
  writeText: async (name, mimeType, text) =>
    toLocalFile(new File([text], name, { type: mimeType }), name),
  appendToForm: async (form, fieldName, file) =>
    form.append(fieldName, await readBlob(file), file.name),
};
