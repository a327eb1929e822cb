import type { ReactNode } from 'react';
import { useStyles } from '../../styles/ui/ListToolbar.styles';
import { ChipGroup } from './ChipGroup';
import { Column, Row } from './Flex';
import type { SelectProps } from './SelectSheet';

type Props<Value> = SelectProps<Value> & Readonly<{ label: string; children?: ReactNode }>;

/** A scrolling line of filter chips above a list, with `children` fixed at its end. */
export function ListToolbar<Value>({ children, ...chipProps }: Props<Value>) {
  const styles = useStyles();
  return (
    <Row style={styles.toolbar}>
      <Column grow>
        <ChipGroup isScrollable {...chipProps} />
      </Column>
      {!!children && <Row style={styles.accessory}>{children}</Row>}
    </Row>
  );
}
