import { exceedsDepositCap, getMaxDeposit } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { formatEuros } from '../../utils/format';
import { Notice } from '../ui/Notice';

type Props = Readonly<{ priceMonthly: number; deposit: number | null }>;

export function DepositCapNotice({ priceMonthly, deposit }: Props) {
  const { t } = useTranslation();
  if (!exceedsDepositCap({ priceMonthly, deposit })) return null;
  return (
    <Notice
      icon="alert-circle"
      title={t('housing.depositCap.title')}
      message={t('housing.depositCap.message', { max: formatEuros(getMaxDeposit(priceMonthly)) })}
    />
  );
}
