import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { checkAutolinking } from '../autolinking';
import { findUnshippedModules } from '../bundles';
import { checkModuleImplementations } from '../codegen';
import { runCommand } from '../commands';
import { checkPatches } from '../patches';
import { projectFiles } from './editFiles';

const PATCH = `--- a/node_modules/@scope/library/index.js
+++ b/node_modules/@scope/library/index.js
@@ -1 +1 @@
-original
+patched
`;

function createPatchedProject({ version, source }) {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'highbeam-patches-'));
  onTestFinished(() => rmSync(rootDirectory, { recursive: true }));
  const contentsByPath = {
    'patches/@scope+library+1.0.0.patch': PATCH,
    'node_modules/@scope/library/package.json': JSON.stringify({ version }),
    'node_modules/@scope/library/index.js': source,
  };
  for (const [relativePath, content] of Object.entries(contentsByPath)) {
    const filePath = path.join(rootDirectory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return rootDirectory;
}

describe('checkPatches', () => {
  it('accepts an applied patch', () => {
    const rootDirectory = createPatchedProject({
      version: '1.0.0',
      source: 'patched\n',
    });
    expect(checkPatches(rootDirectory)).toEqual([]);
  });

  it('reports a patch that is not applied', () => {
    const rootDirectory = createPatchedProject({
      version: '1.0.0',
      source: 'original\n',
    });
    expect(checkPatches(rootDirectory)).toEqual([
      expect.stringContaining('is not applied'),
    ]);
  });

  it('reports a patch for another version', () => {
    const rootDirectory = createPatchedProject({
      version: '1.1.0',
      source: 'patched\n',
    });
    expect(checkPatches(rootDirectory)).toEqual([
      expect.stringContaining('installed version 1.1.0'),
    ]);
  });
});

describe('checkAutolinking', () => {
  it('reports a native package that one platform does not link', () => {
    const files = new Map([
      ['package.json', '{"dependencies": {"react-native-tts": "*"}}'],
    ]);
    const config = {
      project: { android: {}, ios: {} },
      dependencies: {
        'react-native-tts': { platforms: { android: {}, ios: null } },
      },
    };
    expect(checkAutolinking(files, config)).toEqual([
      'react-native-tts is not linked on ios',
    ]);
  });
});

describe('checkModuleImplementations', () => {
  it('reports a parameter type that differs from the generated interface', () => {
    const generated = {
      javaClass: 'public abstract void setKeepAwake(double isEnabled);',
      objcHeader:
        '@protocol Spec\n- (void)setKeepAwake:(double)isEnabled;\n@end',
    };
    expect(checkModuleImplementations(projectFiles, generated)).toEqual([
      expect.stringContaining(
        'lacks override fun setKeepAwake(isEnabled: Double)'
      ),
      expect.stringContaining('lacks - (void)setKeepAwake:(double)isEnabled'),
    ]);
  });
});

describe('findUnshippedModules', () => {
  it('finds dev tooling, test support and server code', () => {
    const modulePaths = [
      'dev/testLogins.ts',
      'packages/mobile/test/testClock.ts',
      'packages/server/src/app.ts',
    ];
    expect(findUnshippedModules(modulePaths)).toEqual(modulePaths);
  });

  it('accepts a dev directory inside a library', () => {
    expect(findUnshippedModules(['node_modules/library/dev/index.js'])).toEqual(
      []
    );
  });
});

describe('runCommand', () => {
  it('throws when the command exits with a non-zero status', () => {
    expect(() =>
      runCommand(process.execPath, ['-e', 'process.exit(3)'], tmpdir())
    ).toThrow('exited with 3');
  });
});
