import { AxiosError, isAxiosError, type AxiosAdapter } from 'axios';

/**
 * Gives the code `ETIMEDOUT` to a network error that arrives once `config.timeout` has elapsed.
 * On Android, React Native reports OkHttp's call timeout as an ordinary network error.
 */
export function detectTimeouts(sendRequest: AxiosAdapter): AxiosAdapter {
  return async (config) => {
    const startTime = Date.now();
    try {
      return await sendRequest(config);
    } catch (error) {
      const isOverdue = Date.now() - startTime >= (config.timeout || Infinity);
      if (isOverdue && isAxiosError(error) && error.code === AxiosError.ERR_NETWORK) {
        error.code = AxiosError.ETIMEDOUT;
      }
      throw error;
    }
  };
}
