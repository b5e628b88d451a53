import type { ExternalFile } from '../../src/platform/FileSystem';
import type { FilePicker } from '../../src/platform/systemUi';

function selectFiles(
  attributes: Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>,
): Promise<File[]> {
  const input = Object.assign(
    document.createElement('input'),
    { type: 'file', hidden: true },
    attributes,
  );
  document.body.append(input);
  return new Promise((resolve) => {
    const resolveSelection = () => {
      resolve(Array.from(input.files ?? []));
      input.remove();
    };
    input.addEventListener('change', resolveSelection);
    input.addEventListener('cancel', resolveSelection);
    input.click();
  });
}

export class BrowserFilePicker implements FilePicker {
  async pickDocument(): Promise<ExternalFile | null> {
    const [file] = await selectFiles({});
    return file ? { name: file.name, uri: URL.createObjectURL(file), byteCount: file.size } : null;
  }

  async captureImage(): Promise<string | null> {
    const [file] = await selectFiles({ accept: 'image/*', capture: 'environment' });
    return file ? URL.createObjectURL(file) : null;
  }

  async pickImages(maxImageCount: number): Promise<string[]> {
    const files = await selectFiles({ accept: 'image/*', multiple: maxImageCount > 1 });
    return files.slice(0, maxImageCount).map((file) => URL.createObjectURL(file));
  }
}
