import moment from 'moment';

const DAY_FORMAT = 'YYYY-MM-DD';

/** The local calendar date. */
export function studyDay(time: Date): string {
  return moment(time).format(DAY_FORMAT);
}

/** Keeps `days` sorted and unique, and returns it as it is if it has `day`. */
export function withStudyDay(days: string[], day: string): string[] {
  return days.lastIndexOf(day) >= 0 ? days : [...days, day].sort();
}

/** Counts back from today, or from yesterday if today has no study yet. `days` is sorted and unique. */
export function daysInARow(days: string[], now: Date): number {
  const today = moment.utc(studyDay(now));
  const dayBefore = (count: number): string => today.clone().subtract(count, 'days').format(DAY_FORMAT);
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
