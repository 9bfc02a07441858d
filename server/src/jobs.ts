import { toInstant } from '@workforce/domain';
import type { FastifyBaseLogger } from 'fastify';
import type { Crossings, Gate } from './db';
import { loggable } from './http';

export interface JobContext {
  crossings: Crossings;
  clock: () => number;
  log: FastifyBaseLogger;
  /** Aborted when the server is stopping; a long job looks at it between slices. */
  signal: AbortSignal;
}

export interface Job {
  name: string;
  everyMs: number;
  run(context: JobContext): Promise<void>;
}

/**
 * Does a job's work in every organisation, a slice at a time for as long as `slice` says that more
 * is left. One that fails is logged with `failure` and holds up no other.
 */
export async function inEachOrganisation(
  { crossings, log, signal }: JobContext,
  failure: string,
  slice: (gate: Gate) => Promise<boolean>,
): Promise<void> {
  for (const { id: orgId } of await crossings.organisations()) {
    try {
      let more = true;
      while (more && !signal.aborted) {
        more = await slice(crossings.gateOf(orgId));
      }
    } catch (error) {
      log.error({ orgId, error: loggable(error) }, failure);
    }
  }
}

/** Runs each job at start and then at its pace, never twice at once in this process. */
export class JobRunner {
  readonly lastFinishedAt: Record<string, string | null> = {};
  private readonly jobs: Job[];
  private readonly context: JobContext;
  private readonly stopping = new AbortController();
  private readonly running = new Map<Job, Promise<void>>();
  private readonly timers: NodeJS.Timeout[] = [];

  constructor(jobs: Job[], context: Omit<JobContext, 'signal'>) {
    this.jobs = jobs;
    this.context = { ...context, signal: this.stopping.signal };
    for (const job of jobs) {
      this.lastFinishedAt[job.name] = null;
    }
  }

  start(): void {
    for (const job of this.jobs) {
      this.launch(job);
      this.timers.push(setInterval(() => this.launch(job), job.everyMs));
    }
  }

  async run(name: string): Promise<void> {
    const job = this.jobs.find(candidate => candidate.name === name);
    if (!job) {
      throw new Error(`No job is named ${name}`);
    }
    await job.run(this.context);
    this.lastFinishedAt[name] = toInstant(this.context.clock());
  }

  async stop(): Promise<void> {
    this.timers.forEach(clearInterval);
    this.stopping.abort();
    await Promise.all(this.running.values());
  }

  private launch(job: Job): void {
    if (!this.running.has(job)) {
      const pass = this.run(job.name)
        .catch(error =>
          this.context.log.error({ job: job.name, error: loggable(error) }, 'job failed'),
        )
        .finally(() => this.running.delete(job));
      this.running.set(job, pass);
    }
  }
}
