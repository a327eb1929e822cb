import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../styles/ui/TabBar.styles';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { OptionGroup } from './OptionGroup';
import { Touchable } from './Touchable';

export type TabItem = {
  name: string;
  label: string;
  icon: 'home' | 'pricetags' | 'sparkles' | 'chatbubbles' | 'school' | 'person';
  badgeCount?: number;
};

type Props = Readonly<BottomTabBarProps & { tabs: readonly TabItem[] }>;

export function TabBar({ tabs, state, navigation }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();

  function handlePress(name: string) {
    // A list scrolls to its top on this event.
    const target = state.routes.find((route) => route.name === name)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View role="navigation" style={styles.bar}>
      <OptionGroup role="tablist" style={styles.tabs}>
        {tabs.map(({ name, label, icon, badgeCount = 0 }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'accentText' : 'textMuted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={
                badgeCount > 0 ? t('tabs.withUnread', { label, count: badgeCount }) : label
              }
              aria-selected={isSelected}
              onPress={() => handlePress(name)}
              style={styles.tab}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
              <AppText
                variant={isSelected ? 'tabBold' : 'tab'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
              >
                {label}
              </AppText>
              {badgeCount > 0 && (
                <View style={styles.badge}>
                  <CountBadge count={badgeCount} />
                </View>
              )}
            </Touchable>
          );
        })}
      </OptionGroup>
    </View>
  );
}
