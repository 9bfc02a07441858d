import { webcrypto } from 'node:crypto';

// Like the library, this only fills a gap.
if (!('crypto' in globalThis)) {
  Object.assign(globalThis, { crypto: webcrypto });
}
