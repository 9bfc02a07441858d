import type { Writable } from 'node:stream';
import type { DestinationStream } from 'pino';

export const MAX_UNWRITTEN_LOG = 4 * 1024 * 1024;

/**
 * Writes log lines once per turn of the event loop, and drops those that the output will not take.
 * Pino's own destination keeps them without bound, and on a full disk retries for ever at exit.
 */
export function logOutput(output: Writable): DestinationStream {
  let batch = '';
  const flush = (): void => {
    output.write(batch);
    batch = '';
  };
  output.on('error', () => undefined);
  return {
    write(line: string): void {
      if (output.writableLength + batch.length < MAX_UNWRITTEN_LOG) {
        if (batch === '') {
          setImmediate(flush);
        }
        batch += line;
      }
    },
  };
}
