import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LEGAL_DOCUMENTS } from '../../constants/account/legalDocuments';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function LegalCard() {
  const { t } = useTranslation();
  return (
    <Card>
      {LEGAL_DOCUMENTS.map(({ name, icon }) => (
        <ListRow
          key={name}
          role="link"
          icon={icon}
          label={t(`account.legal.${name}.title`)}
          onPress={() => router.push(`/legal/${name}`)}
        />
      ))}
    </Card>
  );
}
