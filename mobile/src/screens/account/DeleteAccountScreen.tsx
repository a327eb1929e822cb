import { useTranslation } from 'react-i18next';
import { DeleteAccountForm } from '../../components/account/DeleteAccountForm';
import { ExportDataRow } from '../../components/account/ExportDataRow';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

/** The target of the deletion link that the app stores require. */
export function DeleteAccountScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable header={<ScreenHeader title={t('account.deletion.title')} />}>
      <Card>
        <ExportDataRow />
      </Card>
      <DeleteAccountForm />
    </Screen>
  );
}
