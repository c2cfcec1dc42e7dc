import express from 'express';
import { RequestError } from '../RequestError.js';

/** Sets `request.body` to a JSON object or array of at most `maxBytes`. */
export function parseJsonBody(maxBytes) {
  return [requireJsonType, express.json({ limit: maxBytes })];
}

function requireJsonType(request, _response, next) {
  if (!request.is('application/json')) {
    throw new RequestError('unsupportedMediaType', 'Expected a body of type application/json');
  }
  next();
}
