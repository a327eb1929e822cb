import { useState } from 'react';
import { useStyles } from '../../styles/ui/ListToolbar.styles';
import { ChipGroup } from './ChipGroup';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { SelectSheet, type SelectProps } from './SelectSheet';

type Choice<Value> = SelectProps<Value> & Readonly<{ label: string }>;

/** The first of `sort.options` is the default order. */
type Props<Filter, Sort> = Readonly<{ filter: Choice<Filter>; sort: Choice<Sort> }>;

/** A line of filter chips and the sort button, above a list. */
export function ListToolbar<Filter, Sort>({ filter, sort }: Props<Filter, Sort>) {
  const styles = useStyles();
  const [isSortOpen, setIsSortOpen] = useState(false);
  const sortOption = sort.options.find(({ value }) => value === sort.value);
  return (
    <Row style={styles.toolbar}>
      <Column grow>
        <ChipGroup isScrollable {...filter} />
      </Column>
      <IconButton
        icon="swap-vertical"
        variant={sortOption === sort.options[0] ? 'plain' : 'muted'}
        color="accentText"
        label={`${sort.label}: ${sortOption?.label}`}
        onPress={() => setIsSortOpen(true)}
      />
      {isSortOpen && (
        <SelectSheet {...sort} title={sort.label} onClose={() => setIsSortOpen(false)} />
      )}
    </Row>
  );
}
