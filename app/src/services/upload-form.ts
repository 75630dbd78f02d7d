import { appendFile, type PickedFile } from '../platform/files';

/** A multipart body with the file as its `file` part, after any other fields. */
export async function uploadForm(
  file: PickedFile,
  fields: Record<string, string> = {},
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  await appendFile(form, file);
  return form;
}
