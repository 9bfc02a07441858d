import moment from 'moment';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** A running clock or countdown: `07:05:09`. */
export function clockText(ms: number): string {
  const span = moment.duration(Math.max(0, ms));
  return [Math.floor(span.asHours()), span.minutes(), span.seconds()].map(twoDigits).join(':');
}

/** Time worked, in hours however many: `45 min`, `7 h 5 min`, `160 h`. */
export function durationText(ms: number): string {
  const span = moment.duration(Math.max(0, ms));
  const hours = Math.floor(span.asHours());
  if (hours === 0) return `${span.minutes()} min`;
  return span.minutes() === 0 ? `${hours} h` : `${hours} h ${span.minutes()} min`;
}

/** An age in its largest unit: `5 min`, `3 h`, `12 d`. */
export function ageText(ms: number): string {
  const span = moment.duration(Math.max(0, ms));
  if (span.asDays() >= 1) return `${Math.floor(span.asDays())} d`;
  return span.hours() >= 1 ? `${span.hours()} h` : `${span.minutes()} min`;
}
