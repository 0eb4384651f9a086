import { seedDemo } from '../../dev/demo/seedDemo';
import { getStackAddresses } from '../support/stackAddresses';
import startStack from '../support/startStack';

export default async function startDemoStack(): Promise<() => Promise<void>> {
  const stopStack = await startStack();
  await seedDemo(getStackAddresses().apiUrl);
  return stopStack;
}
