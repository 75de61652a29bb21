import type { ReportValue } from '@roundbook/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from './use-format';

const EVERY_DECIMAL = 20;

/** Puts a report's answer into words. */
export function useAnswerText(): (value: ReportValue) => string {
  const { t } = useTranslation();
  const format = useFormat();
  return (value) => {
    if (typeof value === 'boolean') return t(value ? 'words.yes' : 'words.no');
    return typeof value === 'number' ? format.number(value, EVERY_DECIMAL) : value;
  };
}
