import type { ReactNode } from 'react';
import { TOUCH_TARGET } from '../../styles/theme';
import { NotificationBell } from '../notifications/NotificationBell';
import { AppText } from './AppText';
import { Row } from './Flex';
import { HeaderBar } from './HeaderBar';

type Props = Readonly<{
  title: string;
  actions?: ReactNode;
  isWide?: boolean;
  children?: ReactNode;
}>;

export function TabHeader({ title, actions, isWide, children }: Props) {
  return (
    <HeaderBar isWide={isWide}>
      <Row gap={8} style={{ minHeight: TOUCH_TARGET }}>
        <AppText role="heading" variant="title" numberOfLines={1} grow>
          {title}
        </AppText>
        {actions}
        <NotificationBell />
      </Row>
      {children}
    </HeaderBar>
  );
}
