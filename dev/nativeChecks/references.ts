// Checks that Android resources, manifest classes and hoisted package paths resolve.

import { existsSync } from 'node:fs';
import path from 'node:path';
import {
  extractMatches,
  findFilePaths,
  getFileText,
  KOTLIN_DIRECTORY,
  MANIFEST_PATH,
  MOBILE_DIRECTORY,
  RESOURCE_DIRECTORY,
  type ProjectFiles,
} from './projectFiles';

/** Returns names in the form `type/name`. */
function listDefinedResources(filePath: string, text: string): string[] {
  const directoryName = path.posix.basename(path.posix.dirname(filePath));
  if (directoryName === 'values') {
    return [...text.matchAll(/<(\w+) name="(\w+)"/g)].map(
      ([, type, name]) => `${type}/${name}`
    );
  }
  const [type] = directoryName.split('-');
  return [
    `${type}/${path.posix.parse(filePath).name}`,
    ...extractMatches(text, /@\+(id\/\w+)/g),
  ];
}

function listUsedResources(filePath: string, text: string): string[] {
  if (filePath.endsWith('.xml')) return extractMatches(text, /@(\w+\/\w+)/g);
  if (filePath.endsWith('.kt')) {
    return extractMatches(text, /(?<!\.)\bR\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/')
    );
  }
  return extractMatches(text, /smallIcon: '(\w+)'/g).map(
    name => `drawable/${name}`
  );
}

export function checkAndroidResources(files: ProjectFiles): string[] {
  const definedResources = [...files]
    .filter(([filePath]) => filePath.startsWith(RESOURCE_DIRECTORY))
    .flatMap(([filePath, text]) => listDefinedResources(filePath, text));

  return [...files].flatMap(([filePath, text]) =>
    listUsedResources(filePath, text)
      .filter(resource => !definedResources.includes(resource))
      .map(resource => `${filePath} uses the undefined resource ${resource}`)
  );
}

export function checkManifestClasses(files: ProjectFiles): string[] {
  return extractMatches(
    getFileText(files, MANIFEST_PATH),
    /android:name="\.([\w.]+)"/g
  )
    .map(
      className => `${KOTLIN_DIRECTORY}/${className.replaceAll('.', '/')}.kt`
    )
    .filter(filePath => !files.has(filePath))
    .map(filePath => `The manifest names a class without its file ${filePath}`);
}

export function checkPackagePaths(files: ProjectFiles): string[] {
  return findFilePaths(files, /\.gradle$|\/Podfile$/).flatMap(filePath =>
    extractMatches(
      getFileText(files, filePath),
      /["']([./]*node_modules\/[^"']+)/g
    )
      .filter(
        packagePath =>
          !existsSync(
            path.join(MOBILE_DIRECTORY, path.dirname(filePath), packagePath)
          )
      )
      .map(
        packagePath => `${filePath} names ${packagePath}, which does not exist`
      )
  );
}
