import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar, type TabItem } from '../../components/ui/TabBar';
import { useUnreadConversationCount } from '../../hooks/chat/useConversations';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';
import { TABS_PROPS } from './navigatorProps';

export function TabsLayout() {
  const { t } = useTranslation();
  const { verified } = useCurrentUser();
  const unreadCount = useUnreadConversationCount();
  const tabs: TabItem[] = [
    { name: 'index', label: t('tabs.housing'), icon: 'home' },
    { name: 'market', label: t('tabs.market'), icon: 'pricetags' },
    { name: 'feed', label: t('tabs.feed'), icon: 'sparkles' },
    { name: 'chats', label: t('tabs.chats'), icon: 'chatbubbles', badgeCount: unreadCount },
    ...(verified ? [{ name: 'hub', label: t('tabs.hub'), icon: 'school' } as const] : []),
    { name: 'profile', label: t('tabs.profile'), icon: 'person' },
  ];
  return <Tabs {...TABS_PROPS} tabBar={(props) => <TabBar {...props} tabs={tabs} />} />;
}
