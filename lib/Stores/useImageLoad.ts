import {useState} from 'react';
import type {MediaSource} from './useMediaSource';

export interface ImageLoad {
  /** Null while only the thumbnail shows. */
  uri: string | null;
  hasFailed: boolean;
  /** Loads an image that failed, or that must not load automatically. */
  load(): void;
  reportError(): void;
}

export const useImageLoad = (source: MediaSource): ImageLoad => {
  const [isRequested, setIsRequested] = useState(false);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasFailed = source.uri !== null && source.uri === failedUri;
  const canLoad = source.uri !== null && (source.canAutoLoad || isRequested);
  return {
    uri: canLoad && !hasFailed ? source.uri : null,
    hasFailed,
    load: () => {
      setFailedUri(null);
      setIsRequested(true);
    },
    reportError: () => setFailedUri(source.uri),
  };
};
