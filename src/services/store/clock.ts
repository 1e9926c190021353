import { studyDay } from '../../utils/progress/studyDays';

export const now = (): string => new Date().toISOString();
export const today = (): string => studyDay(new Date());
