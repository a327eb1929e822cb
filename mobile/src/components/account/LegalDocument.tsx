import { useTranslation } from 'react-i18next';
import { LEGAL_SECTION_ICONS } from '../../constants/account/legalDocuments';
import type { LegalDocumentName } from '../../constants/account/legalDocuments';
import { useLegalDocument } from '../../hooks/account/useLegalDocument';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { SectionCard } from '../ui/SectionCard';

export function LegalDocument({ name }: Readonly<{ name: LegalDocumentName }>) {
  const { t } = useTranslation();
  const { summary, sections, contactOperator } = useLegalDocument(name);
  return (
    <>
      <AppText variant="cardTitle">{summary}</AppText>
      {sections.map(([sectionName, { title, paragraphs }]) => (
        <SectionCard key={sectionName} icon={LEGAL_SECTION_ICONS[sectionName]} title={title}>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
        </SectionCard>
      ))}
      <Button
        variant="outlined"
        icon="mail-outline"
        label={t('account.writeToUs')}
        onPress={contactOperator}
      />
    </>
  );
}
