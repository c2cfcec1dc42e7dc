import { Router } from 'express';
import * as v from 'valibot';
import { ModelSchema } from '../firmwareSchemas.js';
import { parseInput } from '../parseInput.js';
import { RequestError } from '../RequestError.js';
import { FileParamsSchema, sendFile } from './fileResponses.js';

const LatestQuerySchema = v.object({ model: ModelSchema });

export function createFirmwareRouter({ firmware, publicUrl }) {
  const router = Router();

  router.get('/latest', async (request, response) => {
    const { model } = parseInput(LatestQuerySchema, request.query);
    const release = await firmware.findLatestRelease(model);
    if (!release) throw new RequestError('notFound', `No firmware is published for ${model}`);
    response.json({ ...release, fileUrl: `${publicUrl}/firmware/files/${release.sha256}` });
  });

  router.get('/files/:sha256', async (request, response) => {
    const { sha256 } = parseInput(FileParamsSchema, request.params);
    await sendFile(request, response, await firmware.openImage(sha256));
  });

  return router;
}
