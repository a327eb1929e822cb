import type { SavedTargetType } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useUserId } from '../../hooks/auth/useUserId';
import { useFavorite } from '../../hooks/saved/useFavorites';
import { IconButton } from '../ui/IconButton';

type Props = Readonly<{
  targetType: SavedTargetType;
  target: { id: string; ownerId: string };
  style?: StyleProp<ViewStyle>;
}>;

/** Renders nothing on the user's own listing or item. */
export function FavoriteButton({ targetType, target, style }: Props) {
  const { t } = useTranslation();
  const isOwner = target.ownerId === useUserId();
  const { isFavorite, toggleFavorite } = useFavorite(targetType, target.id);
  if (isOwner) return null;
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'accentText' : 'text'}
      label={t(isFavorite ? 'saved.removeFavorite' : 'saved.addFavorite')}
      onPress={toggleFavorite}
      style={style}
    />
  );
}
