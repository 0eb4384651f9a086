import type { HttpClient } from '../http/createHttpClient';

export type AccountsService = object;

export function createAccountsService(_http: HttpClient): AccountsService {
  return {};
}
