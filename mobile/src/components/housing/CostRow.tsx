import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';

type Props = Readonly<{ label: string; value: string; isTotal?: boolean }>;

export function CostRow({ label, value, isTotal }: Props) {
  return (
    <Row accessible role="listitem" gap={12} align="baseline">
      <AppText variant={isTotal ? 'bodyBold' : 'body'} color={isTotal ? 'text' : 'textMuted'} grow>
        {label}
      </AppText>
      <AppText variant={isTotal ? 'cardTitle' : 'body'} color={isTotal ? 'accentText' : 'text'}>
        {value}
      </AppText>
    </Row>
  );
}
