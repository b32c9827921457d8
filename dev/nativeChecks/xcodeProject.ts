// Checks the Xcode project against the files on disk.

import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import {
  extractMatches,
  findFilePaths,
  getFileText,
  XCODE_PROJECT_PATH,
  type ProjectFiles,
} from './projectFiles';

/** The files that each target must compile, copy or embed. */
const MEMBER_PATTERNS_BY_TARGET = {
  Highbeam:
    /^ios\/(Highbeam|Shared)\/.*\.(swift|mm|wav|storyboard|xcprivacy|xcassets\/Contents\.json)$/,
  HighbeamWidget:
    /^ios\/(HighbeamWidget|Shared)\/.*\.(swift|xcprivacy|xcassets\/Contents\.json)$/,
};
const WIDGET_PRODUCT_PATH = 'ios/HighbeamWidget.appex';

/** The fields of the project's objects that these checks read. */
interface XcodeObject {
  isa: string;
  name?: string;
  path?: string;
  sourceTree?: string;
  children?: string[];
  buildPhases?: string[];
  files?: string[];
  fileRef?: string;
}
type XcodeObjects = Record<string, XcodeObject>;

function resolveObjectPath(objects: XcodeObjects, objectId: string): string {
  const parentId = Object.keys(objects).find(id =>
    objects[id].children?.includes(objectId)
  );
  const parentPath = parentId ? resolveObjectPath(objects, parentId) : 'ios';
  return path.posix.join(parentPath, objects[objectId].path ?? '');
}

function containsPath(referencePath: string, filePath: string): boolean {
  return filePath === referencePath || filePath.startsWith(`${referencePath}/`);
}

/** Leaves out build products and the files that `pod install` creates. */
function listSourceReferences(objects: XcodeObjects): string[] {
  return Object.keys(objects)
    .filter(
      id =>
        objects[id].isa === 'PBXFileReference' &&
        objects[id].sourceTree === '<group>'
    )
    .map(id => resolveObjectPath(objects, id))
    .filter(referencePath => !referencePath.startsWith('ios/Pods/'));
}

function listTargetMembers(
  objects: XcodeObjects,
  targetName: string
): string[] {
  const target = Object.values(objects).find(
    ({ isa, name }) => isa === 'PBXNativeTarget' && name === targetName
  );
  return (target?.buildPhases ?? [])
    .flatMap(phaseId => objects[phaseId].files ?? [])
    .flatMap(buildFileId => objects[buildFileId].fileRef ?? [])
    .map(fileId => resolveObjectPath(objects, fileId));
}

function checkTargetMembership(
  files: ProjectFiles,
  objects: XcodeObjects
): string[] {
  return Object.entries(MEMBER_PATTERNS_BY_TARGET).flatMap(
    ([targetName, pattern]) => {
      const memberPaths = listTargetMembers(objects, targetName);
      const expectedPaths = findFilePaths(files, pattern);
      if (targetName === 'Highbeam') expectedPaths.push(WIDGET_PRODUCT_PATH);
      return expectedPaths
        .filter(
          filePath =>
            !memberPaths.some(memberPath => containsPath(memberPath, filePath))
        )
        .map(filePath => `${filePath} is not in the target ${targetName}`);
    }
  );
}

export function checkXcodeProject(files: ProjectFiles): string[] {
  const projectText = getFileText(files, XCODE_PROJECT_PATH);
  const objects = parse(projectText).objects as XcodeObjects;

  const danglingIds = extractMatches(projectText, /\b([0-9A-F]{24})\b/g).filter(
    id => !(id in objects)
  );
  if (danglingIds.length > 0)
    return danglingIds.map(id => `Xcode object ${id} is not defined`);

  const settingPaths = extractMatches(
    projectText,
    /(?:INFOPLIST_FILE|CODE_SIGN_ENTITLEMENTS) = (.+);/g
  ).map(settingPath => `ios/${settingPath}`);
  const filePaths = [...files.keys()];
  const missingPaths = [
    ...listSourceReferences(objects),
    ...settingPaths,
  ].filter(
    referencePath =>
      !filePaths.some(filePath => containsPath(referencePath, filePath))
  );

  return [
    ...missingPaths.map(
      missingPath =>
        `The Xcode project names ${missingPath}, which does not exist`
    ),
    ...checkTargetMembership(files, objects),
  ];
}
