import { memoize } from 'es-toolkit/function';
import { useTranslation } from 'react-i18next';

const DATE_STYLES = {
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
  shortDate: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DateStyle = keyof typeof DATE_STYLES;

export interface Formatters {
  /** At most one decimal, with a true minus: "40,5" in French. */
  formatNumber: (value: number) => string;
  /** Like `formatNumber`, with a plus sign. */
  formatAverageScore: (value: number) => string;
  /** A percentage, or `NO_VALUE` when `sampleSize` is 0. */
  formatRate: (count: number, sampleSize: number) => string;
  formatDate: (timestamp: number, style: DateStyle) => string;
  /** The game's title, or its date. */
  formatGameName: (game: { title: string | null; createdAt: number }) => string;
}

export const MINUS_SIGN = '−';
export const NO_VALUE = '—';

/** Rounds to an integer and adds a sign, except to 0. */
export function formatScore(score: number): string {
  const magnitude = Math.round(Math.abs(score));
  return magnitude === 0 ? '0' : `${score > 0 ? '+' : MINUS_SIGN}${magnitude}`;
}

export function joinNames(players: readonly { name: string }[]): string {
  return players.map(({ name }) => name).join(', ');
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

// Constructing an Intl formatter is slow on Hermes, so each is created once.
export const getFormatters = memoize((locale: string): Formatters => {
  const numberFormat = new Intl.NumberFormat(locale, {
    maximumFractionDigits: 1,
    useGrouping: false,
  });
  const percentageFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const getDateFormat = memoize(
    (style: DateStyle) => new Intl.DateTimeFormat(locale, DATE_STYLES[style]),
  );
  const formatSignedNumber = (value: number, plusSign: string): string => {
    const magnitude = numberFormat.format(Math.abs(value));
    return magnitude === '0' ? magnitude : `${value > 0 ? plusSign : MINUS_SIGN}${magnitude}`;
  };

  const formatDate = (timestamp: number, style: DateStyle): string => {
    const text = getDateFormat(style).format(timestamp);
    // French writes the first of a month as an ordinal, which Intl does not.
    return locale.startsWith('fr') ? text.replace(/\b1(?=\s\p{L}{3})/u, '1er') : text;
  };
  return {
    formatNumber: (value) => (Number.isNaN(value) ? NO_VALUE : formatSignedNumber(value, '')),
    formatAverageScore: (value) => formatSignedNumber(value, '+'),
    formatRate: (count, sampleSize) =>
      sampleSize === 0 ? NO_VALUE : percentageFormat.format(count / sampleSize),
    formatDate,
    formatGameName: ({ title, createdAt }) => {
      const isCurrentYear = new Date(createdAt).getFullYear() === new Date().getFullYear();
      return (
        title ??
        capitalizeFirstLetter(formatDate(createdAt, isCurrentYear ? 'weekdayDate' : 'fullDate'))
      );
    },
  };
});

export function useFormatters(): Formatters {
  return getFormatters(useTranslation().i18n.language);
}

export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00A0');
}
