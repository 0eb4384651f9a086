import axios, { AxiosError } from 'axios';

import { detectTimeouts } from './detectTimeouts';
import { parseHttpError } from './parseHttpError';

const TIMEOUT_MS = 15_000;

/** Returns the error of a request that fails with a network error after `delayMs`. */
function sendFailingRequest(delayMs: number) {
  const adapter = detectTimeouts(() => {
    jest.advanceTimersByTime(delayMs);
    return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  });
  return axios.get('/sync', { adapter, timeout: TIMEOUT_MS }).catch(parseHttpError);
}

beforeEach(() => jest.useFakeTimers());

describe('a network error', () => {
  it('is a timeout once the timeout has elapsed', async () => {
    expect(await sendFailingRequest(TIMEOUT_MS)).toMatchObject({ code: 'timeout' });
  });

  it('keeps its code before then', async () => {
    expect(await sendFailingRequest(TIMEOUT_MS - 1)).toMatchObject({ code: 'network_unreachable' });
  });
});
