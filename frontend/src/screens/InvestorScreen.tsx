import { useLocalSearchParams } from 'expo-router'
import { FollowerDetails } from '@/features/followers'
import { InvestorDetails } from '@/features/visibility'

export function InvestorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <InvestorDetails investorId={id} asFollower={<FollowerDetails investorId={id} />} />
}
