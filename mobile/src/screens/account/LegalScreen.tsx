import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LegalDocument } from '../../components/account/LegalDocument';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { LEGAL_DOCUMENTS } from '../../constants/account/legalDocuments';
import { NotFoundScreen } from '../shell/NotFoundScreen';

export function LegalScreen() {
  const { t } = useTranslation();
  const parameters = useLocalSearchParams();
  const name = LEGAL_DOCUMENTS.find((document) => document.name === parameters.name)?.name;
  if (!name) return <NotFoundScreen />;
  return (
    <Screen isScrollable header={<ScreenHeader title={t(`account.legal.${name}.title`)} />}>
      <LegalDocument name={name} />
    </Screen>
  );
}
