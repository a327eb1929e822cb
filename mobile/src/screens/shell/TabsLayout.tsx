import { Tabs } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { TabBar, type TabItem } from '../../components/ui/TabBar';
import { useUnreadConversationCount } from '../../hooks/chat/useConversations';

export function TabsLayout() {
  const { t } = useTranslation();
  const unreadCount = useUnreadConversationCount();
  const tabs: TabItem[] = [
    { name: 'index', label: t('tabs.housing'), icon: 'home' },
    { name: 'chats', label: t('tabs.chats'), icon: 'chatbubbles', badgeCount: unreadCount },
    { name: 'profile', label: t('tabs.profile'), icon: 'person' },
  ];
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={tabs} />}
    />
  );
}
