import type { HttpClient } from '../http/createHttpClient';

export type BatchesService = object;

export function createBatchesService(_http: HttpClient): BatchesService {
  return {};
}
