import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** What the image and document pickers return. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
}

/** A multipart body with the file as its `file` part, after any other fields. */
export async function uploadForm(
  file: PickedFile,
  fields: Record<string, string> = {},
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  // React Native's FormData reads a part from its `uri`, which the DOM's types do not know of.
  const part = {
    uri: file.uri,
    name: file.name,
    type: file.mimeType ?? 'application/octet-stream',
  };
  form.append('file', part as unknown as Blob);
  return form;
}

export async function saveFile(
  name: string,
  bytes: ArrayBuffer,
  mimeType: string,
): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
