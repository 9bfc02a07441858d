import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { spawnCommand } from '../support';

/** Runs `isp-workforce` against a server and gives what it printed. */
export async function runCommand(url: string, args: string[], env: NodeJS.ProcessEnv = {}) {
  const child = spawnCommand([...args, '--url', url], env);
  const [out, err, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { out, err, code };
}
