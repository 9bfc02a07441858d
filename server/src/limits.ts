export interface Limits {
  organisationRequestsPerMinute: number;
  accountRequestsPerMinute: number;
  /** The part of one connection's time that a busy organisation keeps beside a quiet one. */
  fairShare: number;
  /** No sign-in is answered sooner, so its time does not tell how many accounts matched. */
  signInFloorMs: number;
}

export const DEFAULT_LIMITS: Limits = {
  organisationRequestsPerMinute: 30_000,
  accountRequestsPerMinute: 6000,
  fairShare: 0.25,
  signInFloorMs: 250,
};

export const MAX_JSON_BYTES = 256 * 1024;
