import { useWindowDimensions } from 'react-native';
import { TOUCH_TARGET } from '../../styles/theme';
import { NotificationBell } from '../notifications/NotificationBell';
import { AppText } from './AppText';
import { Row } from './Flex';
import { HeaderBar } from './HeaderBar';
import type { HeaderProps } from './ScreenHeader';

/** Below this width a full-size title does not fit beside the city switch and the bell. */
const COMPACT_BREAKPOINT = 360;

export function TabHeader({ title, actions, isWide, children }: HeaderProps) {
  const titleVariant = useWindowDimensions().width < COMPACT_BREAKPOINT ? 'heading' : 'title';
  return (
    <HeaderBar isWide={isWide}>
      <Row gap={8} style={{ minHeight: TOUCH_TARGET }}>
        <AppText role="heading" variant={titleVariant} numberOfLines={1} grow>
          {title}
        </AppText>
        {actions}
        <NotificationBell />
      </Row>
      {children}
    </HeaderBar>
  );
}
