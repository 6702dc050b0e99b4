import axios, { type AxiosAdapter, AxiosError } from 'axios';
import type { Random } from '../../dev/random';

const FAULT_PROBABILITY = 0.1;
const INTERLEAVING_PROBABILITY = 0.2;

/**
 * A transport that loses requests, loses responses and delivers requests twice. It also runs
 * `interleaveWork` between the server's answer and the app's handling of it.
 */
export function createFaultyAdapter(
  random: Random,
  interleaveWork: () => Promise<void>,
): AxiosAdapter {
  const sendRequest = axios.getAdapter('http');
  return async config => {
    const networkError = new AxiosError(
      'Simulated network failure',
      AxiosError.ERR_NETWORK,
      config,
    );
    const isRequestLost = random.hasChance(FAULT_PROBABILITY);
    const isRequestRepeated = random.hasChance(FAULT_PROBABILITY);
    const isResponseLost = random.hasChance(FAULT_PROBABILITY);
    const isInterleaved = random.hasChance(INTERLEAVING_PROBABILITY);

    if (isRequestLost) throw networkError;
    if (isRequestRepeated) await sendRequest(config);
    const response = await sendRequest(config);
    if (isInterleaved) await interleaveWork();
    if (isResponseLost) throw networkError;
    return response;
  };
}
