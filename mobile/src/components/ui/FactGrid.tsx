import { useStyles } from '../../styles/ui/FactGrid.styles';
import { AppText } from './AppText';
import { Card } from './Card';
import { Row } from './Flex';

/** A fact whose `value` is null is left out. */
export type Fact = { label: string; value: string | null };

export function FactGrid({ facts }: Readonly<{ facts: readonly Fact[] }>) {
  const styles = useStyles();
  return (
    <Row gap={8} align="stretch" wrap>
      {facts
        .filter(({ value }) => value !== null)
        .map(({ label, value }) => (
          <Card key={label} style={styles.fact}>
            <AppText variant="caption" color="textMuted">
              {label}
            </AppText>
            <AppText variant="bodyBold">{value}</AppText>
          </Card>
        ))}
    </Row>
  );
}
