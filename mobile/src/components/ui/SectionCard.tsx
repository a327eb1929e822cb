import type { ReactNode } from 'react';
import { GUTTER } from '../../styles/theme';
import type { IconName } from '../../types/ui';
import { AppText } from './AppText';
import { Card } from './Card';
import { Column, Row } from './Flex';
import { Icon } from './Icon';

type Props = Readonly<{ icon: IconName; title: string; children: ReactNode }>;

export function SectionCard({ icon, title, children }: Props) {
  return (
    <Card>
      <Column gap={8} padding={GUTTER}>
        <Row gap={8}>
          <Icon name={icon} size={20} color="accentText" />
          <AppText role="heading" aria-level={2} variant="cardTitle" grow>
            {title}
          </AppText>
        </Row>
        {children}
      </Column>
    </Card>
  );
}
