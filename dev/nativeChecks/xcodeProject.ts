import assert from 'node:assert/strict';
import {parse} from '@bacons/xcode/json';
import {readText} from './projectFiles';

/** The members of project.pbxproj objects that the checks read. Ids are keys of `objects`. */
interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  fileRef?: string;
  files?: string[];
  target?: string;
  dependencies?: string[];
  buildPhases?: string[];
  buildConfigurationList?: string;
  buildConfigurations?: string[];
  buildSettings?: Record<string, unknown>;
  dstSubfolderSpec?: number | string;
}

export interface XcodeTarget {
  sourcePaths: string[];
  resourcePaths: string[];
  embeddedExtensionPaths: string[];
  dependencyNames: string[];
  /** The setting's value in Debug and in Release. */
  getSetting(name: string): unknown[];
}

export const PROJECT_PATH = 'ios/Nuthatch.xcodeproj/project.pbxproj';
const PLUG_INS_SUBFOLDER = 13;

export const readXcodeObjects = (): Record<string, XcodeObject> =>
  parse(readText(PROJECT_PATH)).objects as Record<string, XcodeObject>;

export const readXcodeTarget = (targetName: string): XcodeTarget => {
  const objects = readXcodeObjects();
  const getObject = (id = ''): XcodeObject => {
    assert.ok(objects[id], `Xcode object not found: id=${id}`);
    return objects[id];
  };
  const getObjects = (ids: string[] = []) => ids.map(id => getObject(id));

  const target = Object.values(objects).find(
    ({isa, name}) => isa === 'PBXNativeTarget' && name === targetName,
  );
  assert.ok(target, `Xcode target not found: targetName=${targetName}`);

  const listPaths = (isSelected: (phase: XcodeObject) => boolean): string[] =>
    getObjects(target.buildPhases)
      .filter(isSelected)
      .flatMap(phase => getObjects(phase.files))
      .map(buildFile => getObject(buildFile.fileRef).path ?? '')
      .sort();

  return {
    sourcePaths: listPaths(({isa}) => isa === 'PBXSourcesBuildPhase'),
    resourcePaths: listPaths(({isa}) => isa === 'PBXResourcesBuildPhase'),
    embeddedExtensionPaths: listPaths(
      phase => Number(phase.dstSubfolderSpec) === PLUG_INS_SUBFOLDER,
    ),
    dependencyNames: getObjects(target.dependencies).map(
      dependency => getObject(dependency.target).name ?? '',
    ),
    getSetting: name =>
      getObjects(
        getObject(target.buildConfigurationList).buildConfigurations,
      ).map(({buildSettings}) => buildSettings?.[name]),
  };
};
