import type { LanSocket } from './lanTypes';

const refuse = (): Promise<never> => Promise.reject(new Error('A browser cannot open sockets.'));

export const lanSocket: LanSocket = { probe: refuse, exchange: refuse };
