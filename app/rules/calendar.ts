import {lightFormat} from 'date-fns/lightFormat';
import {startOfWeek} from 'date-fns/startOfWeek';

/** The date on the device's own calendar, which sorts as text. */
export function localDate(moment: Date): string {
  return lightFormat(moment, 'yyyy-MM-dd');
}

export function mondayOf(moment: Date): Date {
  return startOfWeek(moment, {weekStartsOn: 1});
}

export function compareInstants(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
