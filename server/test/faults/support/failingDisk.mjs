// Loaded into a server process. While the file FAULT_FLAG exists, the call FAULT_CALL fails with
// the code FAULT_CODE for every file, as it does on a full or dying disk.
import fs from 'node:fs';
import os from 'node:os';

const { FAULT_FLAG: flag, FAULT_CALL: call, FAULT_CODE: code } = process.env;
const real = fs[call];

fs[call] = (descriptor, ...rest) => {
  if (descriptor > 2 && fs.existsSync(flag)) {
    throw Object.assign(new Error(code), { code, errno: -os.constants.errno[code] });
  }
  return real(descriptor, ...rest);
};
