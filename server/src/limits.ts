export interface Limits {
  organisationRequestsPerMinute: number;
  accountRequestsPerMinute: number;
  /**
   * The part of the time that a busy organisation may use the database beside a quiet one. Under a
   * half, so that most of the quiet one's calls find the server free.
   */
  fairShare: number;
  /** No sign-in is answered sooner, so its time does not tell how many accounts matched. */
  signInFloorMs: number;
}

export const DEFAULT_LIMITS: Limits = {
  organisationRequestsPerMinute: 30_000,
  accountRequestsPerMinute: 6000,
  fairShare: 0.4,
  signInFloorMs: 250,
};

export const MAX_JSON_BYTES = 256 * 1024;
