import {API_ERRORS, type ApiErrorBody} from '@replywren/contract';
import axios, {AxiosError, type AxiosRequestConfig, type Method} from 'axios';
import {BackendError} from '../Helpers/errors';

/** How long a spinner shows before it gives way to a retry row. */
const TIMEOUT_MS = 15_000;

export interface HttpOptions {
  apiUrl: string;
  token: string | null;
  /** Hears of every failure, before the caller does. */
  onError: (error: BackendError) => void;
}

export type Http = <Result>(
  method: Method,
  url: string,
  request?: Pick<AxiosRequestConfig, 'data' | 'params'>,
) => Promise<Result>;

type Failure = AxiosError<Partial<ApiErrorBody> | null>;

const toBackendError = ({response, code}: Failure): BackendError => {
  if (!response) {
    return new BackendError(
      code === AxiosError.ETIMEDOUT ? 'timeout' : 'unreachable',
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
  const client = axios.create({
    baseURL: apiUrl,
    timeout: TIMEOUT_MS,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    transitional: {clarifyTimeoutError: true},
  });
  return (method, url, request) =>
    client.request({method, url, ...request}).then(
      response => response.data,
      (failure: Failure) => {
        const error = toBackendError(failure);
        onError(error);
        throw error;
      },
    );
};
