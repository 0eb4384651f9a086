export interface StackAddresses {
  apiUrl: string;
  printerUrl: string;
  previewUrl: string;
  databaseUrl: string;
}

// The global set-up and the test workers are separate processes that share only the environment.
export function publishStackAddresses(addresses: StackAddresses): void {
  process.env.ADRET_STACK_ADDRESSES = JSON.stringify(addresses);
}

export function getStackAddresses(): StackAddresses {
  return JSON.parse(process.env.ADRET_STACK_ADDRESSES ?? '') as StackAddresses;
}
