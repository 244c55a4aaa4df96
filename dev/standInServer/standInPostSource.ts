import axios from 'axios';
import {createXPostSource} from '../../lib/Apis/xPostSource';
import type {Clock} from '../../types/device';
import type {PostSource} from '../../types/postSource';
import {FORWARDED_HEADER_PREFIX, mapToStandInUrl} from './standInUrl';

/** The real `PostSource`, with every request sent to the stand-in at the origin `baseUrl`. */
export const createStandInPostSource = (
  baseUrl: string,
  clock: Clock,
): PostSource => {
  const http = axios.create({proxy: false});
  http.interceptors.request.use(config => {
    config.url = mapToStandInUrl(config.url ?? '', baseUrl);
    for (const name of ['cookie', 'user-agent']) {
      // An empty value overrides the cookies that a browser adds to a same-origin request.
      const value = config.headers.get(name) ?? '';
      config.headers.set(`${FORWARDED_HEADER_PREFIX}${name}`, value);
      config.headers.delete(name);
    }
    return config;
  });
  return createXPostSource({http, clock});
};
