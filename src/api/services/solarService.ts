import type { HttpClient } from '../http/createHttpClient';

export type SolarService = object;

export function createSolarService(_http: HttpClient): SolarService {
  return {};
}
