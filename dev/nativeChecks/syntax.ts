// Parses the native sources. This finds syntax errors only, not type errors.

import { createRequire } from 'node:module';
import { setFlagsFromString } from 'node:v8';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { findFilePaths, getFileText, type ProjectFiles } from './projectFiles';

const PATH_PATTERNS_BY_GRAMMAR = { kotlin: /\.kt$/, swift: /\.swift$/ };
const XML_PATH_PATTERN =
  /\.(xml|plist|entitlements|xcprivacy|storyboard|xcscheme)$/;

// V8's optimizing WebAssembly compiler runs out of memory on the Swift grammar.
setFlagsFromString('--liftoff-only');

async function createParser(grammar: string): Promise<Parser> {
  await Parser.init();
  const wasmPath = createRequire(import.meta.url).resolve(
    `tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`
  );
  return new Parser().setLanguage(await Language.load(wasmPath));
}

function findErrorLine(node: Node): number {
  const faultyChild = node.children.find(child => child?.hasError);
  return faultyChild ? findErrorLine(faultyChild) : node.startPosition.row + 1;
}

export async function checkSourceSyntax(
  files: ProjectFiles
): Promise<string[]> {
  const problems: string[] = [];
  for (const [grammar, pathPattern] of Object.entries(
    PATH_PATTERNS_BY_GRAMMAR
  )) {
    const parser = await createParser(grammar);
    for (const filePath of findFilePaths(files, pathPattern)) {
      const tree = parser.parse(getFileText(files, filePath));
      if (!tree)
        throw new Error(
          `The ${grammar} parser returned no tree for ${filePath}`
        );
      if (tree.rootNode.hasError) {
        problems.push(
          `${filePath}:${findErrorLine(tree.rootNode)}: syntax error`
        );
      }
    }
  }
  return problems;
}

export function checkXmlSyntax(files: ProjectFiles): string[] {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return findFilePaths(files, XML_PATH_PATTERN).flatMap(filePath => {
    try {
      parser.parseFromString(getFileText(files, filePath), 'text/xml');
      return [];
    } catch (error) {
      return [`${filePath}: ${error}`];
    }
  });
}
