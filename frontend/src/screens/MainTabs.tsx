import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs'
import { TabBar, type TabItem } from '@/components/ui'
import { useUnreadTotal } from '@/features/inbox'
import { useNews } from '@/features/reputation'

function MainTabBar({ state, navigation }: BottomTabBarProps) {
  const unread = useUnreadTotal()
  const news = useNews()
  const unseen = news ? news.reviews + news.followers : 0
  const tabs: TabItem[] = [
    { name: 'listings', label: 'Listings', icon: 'house' },
    { name: 'inbox', label: 'Inbox', icon: 'messageCircle', badge: unread },
    { name: 'tasks', label: 'Tasks', icon: 'listChecks' },
    { name: 'profile', label: 'Profile', icon: 'user', badge: unseen, badgeLabel: 'new' },
  ]
  return (
    <TabBar
      tabs={tabs}
      current={state.routes[state.index]?.name}
      onSelect={(name) => navigation.navigate(name)}
    />
  )
}

export const MainTabs = () => (
  <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <MainTabBar {...props} />}>
    {/* The first is where Android's Back leads. */}
    <Tabs.Screen name="listings" />
  </Tabs>
)
