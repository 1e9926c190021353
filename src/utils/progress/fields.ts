import * as v from 'valibot';

/** One step where a pipe would take three, since a launch can check tens of thousands. */
const wholeFrom = (least: number): v.GenericSchema<number> =>
  v.custom<number>((value) => Number.isInteger(value) && Number(value) >= least);
export const count = wholeFrom(0);
export const positiveCount = wholeFrom(1);
export const time = v.string();
export const day = v.pipe(v.string(), v.isoDate());
