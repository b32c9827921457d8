// Runs codegen and compares the generated interfaces with both implementations.

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { runReactNativeCli } from './commands';
import {
  extractMatches,
  getFileText,
  IOS_MODULE_PATH,
  KOTLIN_MODULE_PATH,
  type ProjectFiles,
} from './projectFiles';

const KOTLIN_PRIMITIVE_TYPES: Partial<Record<string, string>> = {
  boolean: 'Boolean',
  double: 'Double',
};

interface GeneratedInterfaces {
  javaClass: string;
  objcHeader: string;
}

function readGeneratedFile(directory: string, pathSuffix: string): string {
  const filePath = readdirSync(directory, {
    recursive: true,
    encoding: 'utf8',
  }).find(entry => entry.endsWith(path.normalize(pathSuffix)));
  if (!filePath) throw new Error(`Codegen did not generate ${pathSuffix}`);
  return readFileSync(path.join(directory, filePath), 'utf8');
}

export function runCodegen(outputDirectory: string): GeneratedInterfaces {
  runReactNativeCli([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  return {
    javaClass: readGeneratedFile(
      outputDirectory,
      'NativeHighbeamDeviceSpec.java'
    ),
    objcHeader: readGeneratedFile(
      outputDirectory,
      'HighbeamSpec/HighbeamSpec.h'
    ),
  };
}

function convertToKotlinParameters(javaParameters: string): string {
  return javaParameters.replace(
    /(\w+) (\w+)/g,
    (_match, type: string, name: string) =>
      `${name}: ${KOTLIN_PRIMITIVE_TYPES[type] ?? type}`
  );
}

function listKotlinSignatures(javaClass: string): string[] {
  return [...javaClass.matchAll(/public abstract (\w+) (\w+)\((.*)\);/g)].map(
    ([, returnType, name, parameters]) => {
      const returnClause = returnType === 'void' ? '' : `: ${returnType}`;
      return `override fun ${name}(${convertToKotlinParameters(parameters)})${returnClause}`;
    }
  );
}

function listObjcSignatures(objcHeader: string): string[] {
  return extractMatches(objcHeader, /@protocol(.*?)@end/gs)
    .flatMap(protocol => extractMatches(protocol, /(- \(.*?);/gs))
    .map(collapseWhitespace);
}

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

function checkImplementation(
  files: ProjectFiles,
  filePath: string,
  signatures: string[]
): string[] {
  if (signatures.length === 0)
    return [`Codegen generated no methods for ${filePath}`];
  const source = collapseWhitespace(getFileText(files, filePath));
  return signatures
    .filter(signature => !source.includes(signature))
    .map(signature => `${filePath} lacks ${signature}`);
}

export function checkModuleImplementations(
  files: ProjectFiles,
  { javaClass, objcHeader }: GeneratedInterfaces
): string[] {
  return [
    ...checkImplementation(
      files,
      KOTLIN_MODULE_PATH,
      listKotlinSignatures(javaClass)
    ),
    ...checkImplementation(
      files,
      IOS_MODULE_PATH,
      listObjcSignatures(objcHeader)
    ),
  ];
}
