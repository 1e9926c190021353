import moment from 'moment';

const DAY_FORMAT = 'YYYY-MM-DD';
/** A bare date parses as midnight UTC, where every day is this long. */
const DAY_MS = 86_400_000;

/** The local calendar date. */
export function studyDay(time: Date): string {
  return moment(time).format(DAY_FORMAT);
}

export function addDays(day: string, count: number): string {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, DAY_FORMAT.length);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function msToMidnight(now: Date): number {
  return moment(now).add(1, 'day').startOf('day').diff(now);
}

/** Keeps `days` sorted and unique, and returns it as it is if it has `day`. */
export function withStudyDay(days: string[], day: string): string[] {
  return days.lastIndexOf(day) >= 0 ? days : [...days, day].sort();
}

/** Counts back from today, or from yesterday if today has no study yet. `days` is sorted and unique. */
export function daysInARow(days: string[], now: Date): number {
  const today = studyDay(now);
  const dayBefore = (count: number): string => addDays(today, -count);
  const gap = days.lastIndexOf(dayBefore(0)) >= 0 ? 0 : 1;
  const last = days.lastIndexOf(dayBefore(gap));

  // A run has no holes exactly when the day n places back is n days back, so a binary search finds its start.
  let [known, limit] = [0, last + 1];
  while (known < limit) {
    const back = Math.floor((known + limit) / 2);
    if (days[last - back] === dayBefore(gap + back)) known = back + 1;
    else limit = back;
  }
  return known;
}
