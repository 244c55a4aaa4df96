import type {FileSystem} from '../../../types/files';
import type {FileTotals} from '../../../types/storage';

/** Each size is one native call, and a directory can hold 100,000 files. */
const MAX_MEASURED_FILE_COUNT = 400;

export const sumTotals = (totals: readonly FileTotals[]): FileTotals => ({
  fileCount: totals.reduce((sum, {fileCount}) => sum + fileCount, 0),
  bytes: totals.reduce((sum, {bytes}) => sum + bytes, 0),
  isEstimate: totals.some(({isEstimate}) => isEstimate),
});

/** Exact up to `MAX_MEASURED_FILE_COUNT` files, and extrapolated from an evenly spaced sample beyond. */
export const measureFiles = async (
  fileSystem: FileSystem,
  directory: string,
  names: readonly string[],
): Promise<FileTotals> => {
  const stride = Math.ceil(names.length / MAX_MEASURED_FILE_COUNT);
  const sizes = await Promise.all(
    names
      .filter((_, index) => index % stride === 0)
      .map(name => fileSystem.getFileSize(`${directory}/${name}`)),
  );
  const sampleBytes = sizes.reduce<number>((sum, size) => sum + (size ?? 0), 0);
  return {
    fileCount: names.length,
    bytes: Math.round((sampleBytes * names.length) / Math.max(sizes.length, 1)),
    isEstimate: stride > 1,
  };
};
