import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { Row } from './Flex';
import { HeaderBar } from './HeaderBar';

export type HeaderProps = Readonly<{
  title: string;
  actions?: ReactNode;
  isWide?: boolean;
  children?: ReactNode;
}>;

export function ScreenHeader({ title, actions, isWide, children }: HeaderProps) {
  return (
    <HeaderBar isWide={isWide}>
      <Row gap={12}>
        <BackButton />
        <AppText role="heading" variant="heading" numberOfLines={2} grow>
          {title}
        </AppText>
        {actions}
      </Row>
      {children}
    </HeaderBar>
  );
}
