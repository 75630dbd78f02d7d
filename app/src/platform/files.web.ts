import type { PickedFile } from './files';

export async function uploadForm(
  file: PickedFile,
  fields: Record<string, string> = {},
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', await (await fetch(file.uri)).blob(), file.name);
  return form;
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
