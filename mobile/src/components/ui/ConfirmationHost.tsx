import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { settleConfirmation, useConfirmationStore } from '../../stores/confirmationStore';
import { useStyles } from '../../styles/ui/ConfirmationHost.styles';
import { AppText } from './AppText';
import { Button } from './Button';
import { Row } from './Flex';

const handleCancel = () => settleConfirmation(false);

/** Shows the dialog that `requestConfirmation` asks for. */
export function ConfirmationHost() {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirmation = useConfirmationStore((state) => state.current);
  if (!confirmation) return null;
  const { title, message, confirmLabel } = confirmation;
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={handleCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText color="textMuted">{message}</AppText>
          <Row gap={8} justify="flex-end" wrap>
            <Button
              variant="text"
              label={t(confirmLabel ? 'common.cancel' : 'common.close')}
              onPress={handleCancel}
            />
            {!!confirmLabel && (
              <Button label={confirmLabel} onPress={() => settleConfirmation(true)} />
            )}
          </Row>
        </View>
      </View>
    </Modal>
  );
}
