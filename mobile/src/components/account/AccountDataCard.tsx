import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { DeleteAccountForm } from './DeleteAccountForm';
import { ExportDataRow } from './ExportDataRow';

/** Never navigates, because a suspended user sees it outside any navigator. */
export function AccountDataCard() {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <Card>
      <ExportDataRow />
      <ListRow
        icon="trash-outline"
        label={t('account.deletion.title')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={t('account.deletion.title')} onClose={() => setIsSheetOpen(false)}>
          <DeleteAccountForm />
        </Sheet>
      )}
    </Card>
  );
}
