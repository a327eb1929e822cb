import { useStyles } from '../../styles/hub/HubOverview.styles';
import type { Action } from '../../types/ui';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';

export function SectionHeader({ title, action }: Readonly<{ title: string; action?: Action }>) {
  const styles = useStyles();
  return (
    <Row gap={8}>
      <AppText role="heading" aria-level={2} variant="cardTitle" grow>
        {title}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.sectionAction}>
          <AppText variant="label" color="accentText">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}
