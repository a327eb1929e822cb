import { matchesSearchQuery } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../types/ui';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Flex';
import { ListRow } from './ListRow';
import { OptionGroup } from './OptionGroup';
import { SearchBar } from './SearchBar';

export const MIN_SEARCHABLE_OPTIONS = 8;

const ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

type Props<Value> = Readonly<{
  role: keyof typeof ICONS;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  maxSelectedCount?: number;
  onSelect: (value: Value) => void;
}>;

export function OptionList<Value>({
  role,
  options,
  selectedValues,
  maxSelectedCount = Infinity,
  onSelect,
}: Props<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = options.filter(({ label, description = '' }) =>
    matchesSearchQuery(`${label} ${description}`, query),
  );
  return (
    <>
      {options.length >= MIN_SEARCHABLE_OPTIONS && (
        <Row>
          <SearchBar placeholder={t('common.search')} value={query} onChange={setQuery} />
        </Row>
      )}
      {matches.length === 0 ? (
        <AppText color="textMuted" align="center">
          {t('common.noResults')}
        </AppText>
      ) : (
        <Card>
          <OptionGroup role={role === 'radio' ? 'radiogroup' : 'group'}>
            {matches.map(({ value, ...option }) => {
              const isSelected = selectedValues.includes(value);
              return (
                <ListRow
                  key={String(value)}
                  {...option}
                  role={role}
                  aria-checked={isSelected}
                  disabled={!isSelected && selectedValues.length >= maxSelectedCount}
                  trailingIcon={ICONS[role][isSelected ? 'checked' : 'unchecked']}
                  onPress={() => onSelect(value)}
                />
              );
            })}
          </OptionGroup>
        </Card>
      )}
    </>
  );
}
