import {FakePostSource} from '../../dev/samples/fakePostSource';
import {createStandIns} from '../../dev/standIns/createStandIns';
import {mapToStandInUrl} from '../../dev/standInServer/standInUrl';
import {FakeClock} from './fakeClock';
import {createNodeDatabaseDriver} from './nodeDatabaseDriver';
import {createNodeFileSystem} from './nodeFileSystem';

/** The dependencies of one phone whose files are under `root`. Downloads go to `serverOrigin`. */
export const createNodeDependencies = (root: string, serverOrigin: string) => {
  const fileSystem = createNodeFileSystem(root, url =>
    mapToStandInUrl(url, serverOrigin),
  );
  const loggedErrors: unknown[] = [];
  return {
    ...createStandIns(fileSystem, `${root}/external`),
    clock: new FakeClock(),
    databaseDriver: createNodeDatabaseDriver(`${root}/databases`),
    fileSystem,
    postSource: new FakePostSource(),
    logError: (error: unknown) => {
      loggedErrors.push(error);
    },
    loggedErrors,
    root,
  };
};

export type NodeDependencies = ReturnType<typeof createNodeDependencies>;
