import {formatBytes} from '../../../lib/Helpers/formatting';
import type {FileTotals} from '../../../types/storage';

/** `4.8 MB`, or `≈ 4.8 MB` for an estimate. */
export const formatTotalBytes = ({bytes, isEstimate}: FileTotals): string =>
  `${isEstimate ? '≈ ' : ''}${formatBytes(bytes)}`;
