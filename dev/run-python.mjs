// Runs the server's Python interpreter with the given arguments, from the repository root.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import process from 'node:process';
import { fileURLToPath } from 'node:url';

const rootDirectory = fileURLToPath(new URL('..', import.meta.url));
const serverDirectory = join(rootDirectory, 'server');
const interpreter = join(serverDirectory, '.venv', 'bin', 'python');

if (!existsSync(interpreter)) {
  console.error("The server's packages are missing. Run: poetry -C server install --compile");
  process.exit(1);
}

const child = spawn(interpreter, process.argv.slice(2), {
  cwd: rootDirectory,
  env: { ...process.env, PYTHONPATH: [rootDirectory, serverDirectory].join(delimiter) },
  stdio: 'inherit',
});

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => child.kill(signal));
}
child.on('exit', (exitCode) => process.exit(exitCode ?? 1));
