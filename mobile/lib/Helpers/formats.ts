import type {Language} from '@replywren/contract';
import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {ptBR} from 'date-fns/locale/pt-BR';
import {parseISO} from 'date-fns/parseISO';
import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {minutesInDay, minutesInHour} from 'date-fns/constants';
import type {TFunction} from 'i18next';

const DATE_LOCALES = {en: enUS, es, 'pt-BR': ptBR};

/** Times are ISO 8601; a bare `YYYY-MM-DD` is that day on the phone. */
export interface Formats {
  /** "1,250" */
  number(value: number): string;
  /** "Jan 7" */
  day(time: string): string;
  /** "Jan 7, 2027, 4:05 PM" */
  dateTime(time: string): string;
  /** "5 min", "2 h" or "3 days", rounded down */
  duration(minutes: number): string;
  /** A duration to the nearest hour, for an estimate */
  roughly(minutes: number): string;
  /** "2 min ago", or the day once a week has passed */
  ago(time: string, now?: number): string;
}

export const createFormats = (language: Language, t: TFunction): Formats => {
  const locale = DATE_LOCALES[language];

  const day = (time: string): string =>
    format(parseISO(time), t('time.dayPattern'), {locale});

  const duration = (minutes: number): string => {
    if (minutes < minutesInHour) {
      return t('time.minutes', {count: Math.max(1, minutes)});
    }
    return minutes < minutesInDay
      ? t('time.hours', {count: Math.floor(minutes / minutesInHour)})
      : t('time.days', {count: Math.floor(minutes / minutesInDay)});
  };

  return {
    day,
    duration,
    roughly: minutes =>
      duration(minutes < minutesInHour ? minutes : minutes + minutesInHour / 2),
    number: value => t('number', {value}),
    dateTime: time => format(parseISO(time), 'PPp', {locale}),
    ago: (time, now = Date.now()) => {
      const minutes = differenceInMinutes(now, time);
      if (minutes < 1) {
        return t('time.now');
      }
      return minutes < 7 * minutesInDay
        ? t('time.ago', {duration: duration(minutes)})
        : day(time);
    },
  };
};
