import axios, { type AxiosRequestConfig } from 'axios';

/** The instance behind the generated client. The app gives it an address and its tokens. */
export const http = axios.create();

export const send = async <Answer>(
  config: AxiosRequestConfig,
  options?: AxiosRequestConfig,
): Promise<Answer> => {
  return (await http.request<Answer>({ ...config, ...options })).data;
};
