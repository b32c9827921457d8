// Copies of the real project files with one fault introduced.

import { getFileText, loadProjectFiles } from '../projectFiles';

export const projectFiles = loadProjectFiles();

export function replaceInFile(
  filePath: string,
  search: string,
  replacement: string
) {
  const text = getFileText(projectFiles, filePath);
  if (!text.includes(search))
    throw new Error(`${filePath} does not contain ${search}`);
  return new Map(projectFiles).set(filePath, text.replace(search, replacement));
}

export function addFile(filePath: string) {
  return new Map(projectFiles).set(filePath, '');
}

export function removeFile(filePath: string) {
  const files = new Map(projectFiles);
  files.delete(filePath);
  return files;
}
