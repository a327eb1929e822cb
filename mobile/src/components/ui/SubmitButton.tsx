import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../hooks/useIsOnline';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Column } from './Flex';

/** A button whose action needs the server: offline it is disabled and says why. */
export function SubmitButton({ grow, disabled, ...props }: ButtonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <Column gap={4} grow={grow}>
      <Button {...props} disabled={disabled || !isOnline} />
      {!isOnline && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('common.needsConnection')}
        </AppText>
      )}
    </Column>
  );
}
