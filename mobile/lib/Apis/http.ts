import {API_ERRORS, type ApiErrorBody} from '@replywren/contract';
import type {AxiosError, AxiosRequestConfig, Method} from 'axios';
import {BackendError} from '../Helpers/errors';
import {LONG_WAIT_MS, SHORT_WAIT_MS} from '../Helpers/waits';

export interface HttpOptions {
  apiUrl: string;
  token: string | null;
  /** Hears of every failure, before the caller does. */
  onError: (error: BackendError) => void;
}

export type Http = <Result>(
  method: Method,
  url: string,
  request?: Pick<AxiosRequestConfig, 'data' | 'params' | 'timeout'>,
) => Promise<Result>;

type Failure = AxiosError<Partial<ApiErrorBody> | null>;

const toBackendError = (
  {response, code}: Failure,
  overdue: boolean,
): BackendError => {
  if (!response) {
    // Android reports a time-out as a failure of the network.
    return new BackendError(
      overdue || code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
    );
  }
  const error = response.data?.error;
  if (!error) {
    // Not our server's answer: a proxy in front of it, or a captive portal.
    return new BackendError('unreachable');
  }
  // A newer server may have codes that this version has no text for.
  const known = error.code in API_ERRORS;
  return new BackendError(known ? error.code : 'internal', error.fields);
};

export const createHttp = ({apiUrl, token, onError}: HttpOptions): Http => {
  const defaults: AxiosRequestConfig = {
    baseURL: apiUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    transitional: {clarifyTimeoutError: true},
  };
  return async (method, url, request = {}) => {
    // Loaded here, so that the first screen does not wait for it.
    const {default: axios} = await import('axios');
    const {timeout = method === 'GET' ? SHORT_WAIT_MS : LONG_WAIT_MS} = request;
    const deadline = Date.now() + timeout;
    return axios.request({...defaults, method, url, ...request, timeout}).then(
      response => response.data,
      (failure: Failure) => {
        const error = toBackendError(failure, Date.now() >= deadline);
        onError(error);
        throw error;
      },
    );
  };
};
