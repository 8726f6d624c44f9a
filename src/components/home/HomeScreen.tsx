import { Feed } from '@/components/posts/Feed';
import { TabScreen } from '@/components/ui/TabScreen';
import { useUser } from '@/hooks/useSession';

export function HomeScreen() {
  return (
    <TabScreen title={useUser().townName}>
      <Feed summary={null} unreadCount={0} />
    </TabScreen>
  );
}
