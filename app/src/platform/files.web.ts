import type { PickedFile } from './files';

export async function appendFile(
  form: FormData,
  file: PickedFile,
): Promise<void> {
  form.append('file', await (await fetch(file.uri)).blob(), file.name);
}

export async function saveFile(
  name: string,
  bytes: ArrayBuffer,
  mimeType: string,
): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}
