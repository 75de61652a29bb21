import type { AssignmentWarning } from '@roundbook/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/hooks';
import { formatInterventionNumber } from '@/i18n';

export function useWarningText(): (warning: AssignmentWarning) => string {
  const { t } = useTranslation('dispatch');
  const format = useFormat();
  return (warning) => {
    switch (warning.kind) {
      case 'missingSkills':
        return t('warnings.missingSkills', {
          count: warning.skillNames.length,
          skills: warning.skillNames.join(', '),
        });
      case 'clash':
        return t('warnings.clash', {
          numbers: warning.numbers.map((number) => formatInterventionNumber(number)).join(', '),
        });
      case 'overload':
        return t('warnings.overload', {
          load: format.duration(warning.loadMin),
          capacity: format.duration(warning.capacityMin),
        });
      case 'employmentMismatch':
        return t(`warnings.${warning.employment}`);
      default:
        return t(`warnings.${warning.kind}`);
    }
  };
}
