import type { FastifyRequest } from 'fastify';
import { ApiError, invalid, tooLarge } from './api-error';

export interface Upload {
  bytes: Buffer;
  /** The text parts sent with the file. */
  fields: Map<string, string>;
}

/** Reads the `file` part of a multipart request, refusing as soon as it passes `maxBytes`. */
export async function readUpload(
  request: FastifyRequest,
  maxBytes: number,
): Promise<Upload> {
  const refusal = () =>
    tooLarge(
      `The file is larger than the limit of ${maxBytes / 1024 / 1024} MB.`,
    );
  const fields = new Map<string, string>();
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts({
      limits: { fileSize: maxBytes, files: 1, fields: 10 },
    })) {
      if (part.type === 'field') {
        fields.set(
          part.fieldname,
          typeof part.value === 'string'
            ? part.value
            : JSON.stringify(part.value),
        );
        continue;
      }
      const overflow = new Promise<never>((_, reject) =>
        part.file.once('limit', () => reject(refusal())),
      );
      bytes = await Promise.race([overflow, part.toBuffer()]);
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw invalid(
      'file',
      `The upload cannot be read: ${(error as Error).message}.`,
    );
  }
  if (!bytes) throw invalid('file', 'Choose a file to upload.');
  return { bytes, fields };
}
