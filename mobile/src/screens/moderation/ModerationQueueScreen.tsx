import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CaseList } from '../../components/moderation/CaseList';
import { ModeratorGuard } from '../../components/moderation/ModeratorGuard';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { CASE_FILTERS, type CaseFilter } from '../../hooks/moderation/useCases';
import { useStyles } from '../../styles/moderation/ModerationQueueScreen.styles';

export function ModerationQueueScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [filter, setFilter] = useState<CaseFilter>('open');
  const options = CASE_FILTERS.map((value) => ({
    value,
    label: t(`moderation.queue.filters.${value}.label`),
  }));
  return (
    <Screen header={<ScreenHeader title={t('moderation.queue.title')} />}>
      <ModeratorGuard>
        <View style={styles.filters}>
          <ChipGroup
            isScrollable
            label={t('common.filters')}
            options={options}
            value={filter}
            onChange={setFilter}
          />
        </View>
        <CaseList key={filter} filter={filter} />
      </ModeratorGuard>
    </Screen>
  );
}
