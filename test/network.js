import { AxiosError } from 'axios';

// What axios throws when a request can't leave the phone.
export const networkError = () =>
  new AxiosError('Network Error', AxiosError.ERR_NETWORK);

// An answer that doesn't come.
export const never = () => new Promise(() => {});
