import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../styles/ui/SearchBar.styles';
import { AppText } from './AppText';
import { BaseInput } from './BaseInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

type Props = Readonly<{ placeholder: string; value: string }>;

/** Fills the free width of a `Row`. */
export function SearchBar({
  placeholder,
  value,
  onChange,
}: Props & Readonly<{ onChange: (text: string) => void }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <Icon name="search-outline" size={20} color="textMuted" />
      <BaseInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          variant="plain"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

/** Looks like a search bar, and opens a picker. */
export function SearchButton({
  placeholder,
  value,
  onPress,
}: Props & Readonly<{ onPress: () => void }>) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={value ? `${placeholder}: ${value}` : placeholder}
      onPress={onPress}
      style={styles.bar}
    >
      <Icon name="search-outline" size={20} color="textMuted" />
      <AppText color={value ? 'text' : 'placeholder'} numberOfLines={1}>
        {value || placeholder}
      </AppText>
      <View />
    </Touchable>
  );
}
