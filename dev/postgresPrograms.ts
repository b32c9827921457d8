// Runs the programs of the installed PostgreSQL, such as initdb and pg_dump.

import { execFile, type ExecFileOptions } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const executeFile = promisify(execFile);

/** Returns the program's standard output. */
export async function runPostgresProgram(
  name: string,
  args: string[],
  options: Pick<ExecFileOptions, 'cwd' | 'uid' | 'gid'> = {}
): Promise<string> {
  // Debian keeps the server programs off PATH.
  const { stdout: binDirectory } = await executeFile('pg_config', ['--bindir']);
  const programPath = path.join(binDirectory.trim(), name);
  return (await executeFile(programPath, args, options)).stdout;
}
