import { truncateText, type Conversation } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useItem } from '../../hooks/market/useItems';
import { useOffer } from '../../hooks/market/useOffers';
import { useStyles } from '../../styles/market/AgreedTerms.styles';
import { formatOfferTerms } from '../../utils/market/itemText';
import { Notice } from '../ui/Notice';

// The notice does not scroll with the messages. The item's screen shows the whole note.
const MAX_EXCERPT_LENGTH = 100;

function getExcerpt(note: string): string {
  const line = note.replace(/\s+/g, ' ');
  return line.length > MAX_EXCERPT_LENGTH ? `${truncateText(line, MAX_EXCERPT_LENGTH)}…` : line;
}

type Props = Readonly<{ itemId: string; memberIds: readonly string[] }>;

function AcceptedOfferNotice({ itemId, memberIds }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const item = useItem(itemId).data;
  const buyerId = memberIds.find((memberId) => memberId === item?.reservedForId);
  const offer = useOffer(itemId, buyerId ?? null);
  if (offer?.status !== 'accepted') return null;
  const lines = [
    offer.note !== null && `“${getExcerpt(offer.note)}”`,
    item?.status === 'reserved' && t('market.meetingAdvice'),
  ];
  return (
    <View style={styles.container}>
      <Notice
        variant="success"
        icon="checkmark-circle"
        title={t('market.agreedTerms', { terms: formatOfferTerms(offer) })}
        message={lines.filter(Boolean).join('\n')}
      />
    </View>
  );
}

/** The accepted offer between the two members of a conversation about an item, if there is one. */
export function AgreedTerms({ conversation }: Readonly<{ conversation: Conversation }>) {
  const { contextType, contextId, memberIds } = conversation;
  if (contextType !== 'item' || contextId === null) return null;
  return <AcceptedOfferNotice itemId={contextId} memberIds={memberIds} />;
}
