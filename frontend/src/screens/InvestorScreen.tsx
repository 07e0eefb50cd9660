import { useLocalSearchParams } from 'expo-router'
import { InvestorDetails } from '@/features/visibility'

export function InvestorScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return <InvestorDetails investorId={id} asFollower={null} />
}
