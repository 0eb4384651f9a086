export type ApiClient = Record<string, unknown>;
