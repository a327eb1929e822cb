import { useTranslation } from 'react-i18next';
import type { QueryState } from '../../types/data';
import { navigateBack } from '../../utils/navigation';
import { EmptyState } from './EmptyState';
import { QueryFallback } from './QueryFallback';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

type Props = Readonly<{ query: QueryState<unknown>; title: string; goneTitle: string }>;

/** The whole screen for a record that is loading, failed to load, or is not available to this user. */
export function RecordFallback({ query, title, goneTitle }: Props) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={title} />}>
      {query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <EmptyState
          icon="eye-off-outline"
          title={goneTitle}
          message={t('common.goneMessage')}
          action={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      )}
    </Screen>
  );
}
