import { spawn } from 'node:child_process';
import { once } from 'node:events';

const shutdownController = new AbortController();
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signalName, () => shutdownController.abort());
}

/** Runs a command on this terminal. It rejects if the command fails, or if this process is told to stop. */
export async function runCommand([command, ...commandArguments], environment = {}) {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...environment },
    signal: shutdownController.signal,
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`Command "${[command, ...commandArguments].join(' ')}" ended with exitCode=${exitCode}`);
  }
}

/** Prints the failure of a script in one line. Being told to stop needs no message. */
export function reportFailure(error) {
  if (!shutdownController.signal.aborted) {
    console.error(error.message);
  }
  process.exitCode = 1;
}
