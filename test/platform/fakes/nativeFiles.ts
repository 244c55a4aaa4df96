import fs from 'node:fs';
import {createFileSystem} from '../../../lib/Platform/Files/fileSystem';
import {createTemporaryDirectory} from '../../support/testVault';

/** Stands for a call that the library leaves pending forever. */
const createPendingPromise = () => new Promise(() => {});

/** react-native-file-access: it rejects for an absent path, with the code of any other error. */
const createFileAccess = () => ({
  exists: async path => fs.existsSync(path),
  ls: async path => fs.readdirSync(path),
  stat: async path => ({size: fs.statSync(path).size}),
  unlink: async path => fs.rmSync(path, {recursive: true}),
  cp: async (source, target) =>
    fs.copyFileSync(source, target, fs.constants.COPYFILE_EXCL),
});

/** react-native-fs. A download does nothing until the test drives its entry in `jobs`. */
const createReactNativeFs = (root: string, isIos: boolean) => {
  const jobs = [];
  return {
    jobs,
    DocumentDirectoryPath: `${root}/data`,
    CachesDirectoryPath: `${root}/cache`,
    mkdir: jest.fn(async path => {
      fs.mkdirSync(path, {recursive: true});
    }),
    pathForGroup: isIos
      ? async groupId => `${root}/${groupId}`
      : createPendingPromise,
    moveFile: async (source, target) => {
      if (isIos && fs.existsSync(target)) {
        throw new Error(`Destination exists: target=${target}`);
      }
      fs.renameSync(source, target);
    },
    // iOS with resume data never settles a stopped job, and Android not before its next read.
    stopDownload: jest.fn(),
    downloadFile: options => {
      const jobId = jobs.length + 1;
      const promise = new Promise((resolve, reject) =>
        jobs.push({
          ...options,
          reject,
          finish: statusCode => resolve({jobId, statusCode}),
        }),
      );
      return {jobId, promise};
    },
  };
};

/** The real adapter over fakes of both libraries, in a temporary directory. */
export const createNativeFiles = ({isIos = true} = {}) => {
  const root = createTemporaryDirectory();
  const reactNativeFs = createReactNativeFs(root, isIos);
  const fileAccess = createFileAccess();
  const fileSystem = createFileSystem({isIos, reactNativeFs, fileAccess});
  return {root, reactNativeFs, fileAccess, fileSystem};
};

/** Writes each file under `root`, with its parent directories. */
export const writeFiles = (root: string, files: Record<string, string>) => {
  for (const [relativePath, text] of Object.entries(files)) {
    const path = `${root}/${relativePath}`;
    fs.mkdirSync(path.slice(0, path.lastIndexOf('/')), {recursive: true});
    fs.writeFileSync(path, text);
  }
};
