import type { HttpClient } from '../http/createHttpClient';

export type CeeService = object;

export function createCeeService(_http: HttpClient): CeeService {
  return {};
}
