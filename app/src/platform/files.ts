import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** What the image and document pickers return. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType?: string;
}

export async function appendFile(
  form: FormData,
  file: PickedFile,
): Promise<void> {
  // React Native's FormData reads a part from its `uri`, which the DOM's types do not know of.
  const part = {
    uri: file.uri,
    name: file.name,
    type: file.mimeType ?? 'application/octet-stream',
  };
  form.append('file', part as unknown as Blob);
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
