import type { FastifyInstance } from 'fastify';
import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import sharp from 'sharp';
import { simulatedNetwork } from './network';
import { type Services, startProcess } from './process';

const JPEG = await sharp({ create: { width: 16, height: 16, channels: 3, background: 'red' } })
  .jpeg()
  .toBuffer();

const NEVER = new Promise<never>(() => undefined);

export interface PhoneOptions {
  /** The phone's own clock. */
  now: () => number;
  /** Called for each write, to stand for the time that a real disk takes. */
  onWrite?: (text: string) => void;
}

/**
 * The app's real store, sagas and services on a phone whose storage outlives the app. Timers are
 * frozen, as in Android's background, until `runTimers` is called.
 */
export function simulatedPhone(server: FastifyInstance, { now, onWrite }: PhoneOptions) {
  const disk = new Map<string, string>();
  const photos = new Set<string>();
  let vault: string | null = null;
  let life: ReturnType<typeof newLife>;

  function newLife() {
    let onDeath = () => {};
    const death = new Promise<void>(resolve => (onDeath = resolve));
    return {
      dead: false,
      death,
      onDeath,
      busy: new Set<Promise<unknown>>(),
      stepsLeft: Infinity,
      timers: new Set<{ at: number; every: number; run: () => void }>(),
      foreground: new Set<() => void>(),
      connectivity: new Set<(online: boolean) => void>(),
    };
  }

  function kill() {
    life.dead = true;
    life.onDeath();
  }

  function launch() {
    if (life) kill();
    const own = (life = newLife());
    const step = () => {
      if (!own.dead && own.stepsLeft-- <= 0) kill();
      return own.dead ? NEVER : undefined;
    };
    /** The app can die just before any effect, and just after it. */
    const io =
      <Args extends unknown[], Result>(effect: (...args: Args) => Result) =>
      async (...args: Args): Promise<Awaited<Result>> => {
        await step();
        const running = (async () => effect(...args))();
        own.busy.add(running);
        try {
          return await running;
        } finally {
          own.busy.delete(running);
          await step();
        }
      };
    const needSpace = () => {
      if (phone.diskFull) throw new Error('database or disk is full');
    };
    const setMany = io((entries: Record<string, string>) => {
      needSpace();
      onWrite?.(Object.values(entries).join(''));
      Object.entries(entries).forEach(([key, value]) => disk.set(key, value));
    });
    const removeMany = io((keys: string[]) => keys.forEach(key => disk.delete(key)));
    const read = (key: string) => {
      if (phone.badRows.has(key)) throw new Error('Row too big to fit into CursorWindow');
      return disk.get(key) ?? null;
    };
    const listen = <Listener>(listeners: Set<Listener>, listener: Listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    };

    const device = {
      serverUrl: () => 'http://localhost',
      newId: randomUUID,
      isInForeground: () => phone.inForeground,
      onForeground: (listener: () => void) => listen(own.foreground, listener),
      connectivity: { onChange: (listener: () => void) => listen(own.connectivity, listener) },
      notifications: { show: async () => undefined, cancel: async () => undefined },
      tokenVault: {
        read: io(() => vault),
        save: io((text: string) => (vault = text)),
        clear: io(() => (vault = null)),
      },
      keyValue: {
        get: io(read),
        getMany: io((keys: string[]) => Object.fromEntries(keys.map(key => [key, read(key)]))),
        keys: io((prefix: string) => [...disk.keys()].filter(key => key.startsWith(prefix)).sort()),
        set: (key: string, value: string) => setMany({ [key]: value }),
        setMany,
        remove: (key: string) => removeMany([key]),
        removeMany,
      },
      photoStore: {
        keep: io((owner: string) => {
          needSpace();
          const id = randomUUID();
          photos.add(`${owner}/${id}`);
          return id;
        }),
        formData: io((owner: string, id: string) => {
          const form = new FormData();
          form.append('file', new Blob([JPEG], { type: 'image/jpeg' }), `${id}.jpg`);
          return photos.has(`${owner}/${id}`) ? form : null;
        }),
        remove: io((owner: string, id: string) => photos.delete(`${owner}/${id}`)),
      },
    };

    const setTimer =
      (repeats: boolean) => (callback: (value: unknown) => void, ms: number, value?: unknown) => {
        const timer = { at: now() + ms, every: repeats ? ms : 0, run: () => callback(value) };
        own.timers.add(timer);
        return timer;
      };
    const app = startProcess(device, now, {
      once: setTimer(false),
      every: setTimer(true),
      clear: timer => own.timers.delete(timer as never),
    });
    const carry = io(phone.network.carry);
    app.http.defaults.adapter = async config => {
      const index = phone.network.log.length;
      const reply = await carry(config);
      const call = phone.network.log.slice(index).find(({ path }) => path === config.url);
      await phone.network.hold(call!);
      return own.dead ? NEVER : reply;
    };
    Object.assign(phone, { app, store: app.createAppStore() });
    return settle();
  }

  /** Waits until the app has nothing more to do, or is dead and its last request is answered. */
  async function settle() {
    do {
      await Promise.allSettled(life.busy);
      await nextTurn();
    } while (life.busy.size > 0);
  }

  const phone = {
    app: undefined as unknown as Services,
    store: undefined as unknown as ReturnType<Services['createAppStore']>,
    network: simulatedNetwork(server),
    disk,
    photos,
    /** Keys that the database fails to read. */
    badRows: new Set<string>(),
    diskFull: false,
    inForeground: true,
    vault: () => vault,
    setVault: (text: string) => (vault = text),
    state: () => phone.store.getState(),
    isDead: () => life.dead,
    launch,
    settle,
    /** Kills the app at the start or the end of a later read, write or request. */
    killAfter: (steps: number) => (life.stepsLeft = steps),
    /** Resolves with undefined if the app dies first. */
    unlessKilled: <Result>(work: Promise<Result>) => Promise.race([work, life.death]),
    signIn: async ({ email, password }: { email: string; password: string }) => {
      await phone.unlessKilled(phone.app.signIn({ identifier: email, password }));
      await settle();
    },
    setOnline(online: boolean) {
      phone.network.fault = () => (online ? undefined : 'lostRequest');
      life.connectivity.forEach(listener => listener(online));
      return settle();
    },
    comeToFront() {
      life.foreground.forEach(listener => listener());
      return settle();
    },
    runTimers() {
      for (const timer of [...life.timers].filter(({ at }) => at <= now())) {
        timer.at = now() + timer.every;
        if (timer.every ? life.timers.has(timer) : life.timers.delete(timer)) timer.run();
      }
      return settle();
    },
  };
  return phone;
}

export type Phone = ReturnType<typeof simulatedPhone>;
