import { pipeline } from 'node:stream/promises';
import * as v from 'valibot';
import { RequestError } from '../RequestError.js';
import { Sha256Schema } from '../schemas.js';

export const FileParamsSchema = v.object({ sha256: Sha256Schema });

/** Streams the result of a file store's `openFile`. A HEAD request reads none of it. */
export async function sendFile(request, response, file) {
  if (!file) throw new RequestError('notFound', 'No file has this SHA-256');
  response.type('application/octet-stream').set('Content-Length', file.sizeBytes);
  if (request.method === 'HEAD') {
    file.stream.destroy();
    response.end();
  } else {
    await pipeline(file.stream, response);
  }
}
