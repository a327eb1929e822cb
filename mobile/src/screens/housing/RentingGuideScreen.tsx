import { CONTRACT_TYPES } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Column } from '../../components/ui/Flex';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionCard } from '../../components/ui/SectionCard';
import { navigateBack } from '../../utils/navigation';

const SECTIONS = [
  { name: 'viewing', icon: 'eye-outline' },
  { name: 'remote', icon: 'airplane-outline' },
  { name: 'contract', icon: 'document-text-outline' },
  { name: 'costs', icon: 'wallet-outline' },
  { name: 'takeover', icon: 'swap-horizontal-outline' },
  { name: 'help', icon: 'help-buoy-outline' },
] as const;

export function RentingGuideScreen() {
  const { t } = useTranslation();
  return (
    <Screen isScrollable header={<ScreenHeader title={t('housing.guide.title')} />}>
      {SECTIONS.map(({ name, icon }) => (
        <SectionCard key={name} icon={icon} title={t(`housing.guide.${name}.title`)}>
          {t(`housing.guide.${name}.paragraphs`, { returnObjects: true }).map((paragraph) => (
            <AppText key={paragraph} selectable>
              {paragraph}
            </AppText>
          ))}
        </SectionCard>
      ))}
      <SectionCard icon="albums-outline" title={t('housing.guide.contractTypes')}>
        {CONTRACT_TYPES.map((type) => (
          <Column key={type}>
            <AppText variant="bodyBold">{t(`housing.contractTypes.${type}.label`)}</AppText>
            <AppText color="textMuted">{t(`housing.contractTypes.${type}.description`)}</AppText>
          </Column>
        ))}
      </SectionCard>
      <AppText variant="caption" color="textMuted">
        {t('housing.guide.sources')}
      </AppText>
      <Button variant="outlined" label={t('common.done')} onPress={navigateBack} />
    </Screen>
  );
}
