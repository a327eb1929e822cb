import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../styles/chat/MessageBubble.styles';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

/** The long press's equivalent for a screen reader, keyboard or mouse. Drawn on focus or hover. */
export function MessageMenuButton({ onPress }: Readonly<{ onPress: () => void }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isRevealed, setIsRevealed] = useState(false);
  const handleEnter = () => setIsRevealed(true);
  const handleLeave = () => setIsRevealed(false);
  return (
    <Touchable
      aria-label={t('chat.options')}
      onPress={onPress}
      onFocus={handleEnter}
      onBlur={handleLeave}
      onHoverIn={handleEnter}
      onHoverOut={handleLeave}
      style={styles.menuButton}
    >
      {isRevealed && <Icon name="ellipsis-horizontal" color="textMuted" />}
    </Touchable>
  );
}
