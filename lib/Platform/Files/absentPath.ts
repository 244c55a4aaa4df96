/**
 * Resolves with `absentResult` when `operation` rejects because its path is absent.
 * The libraries' error codes do not separate that case from an I/O error.
 */
export const catchAbsentPath = async <Result>(
  operation: Promise<Result>,
  checkExists: () => Promise<boolean>,
  absentResult: Result,
): Promise<Result> => {
  try {
    return await operation;
  } catch (error) {
    if (await checkExists()) {
      throw error;
    }
    return absentResult;
  }
};
