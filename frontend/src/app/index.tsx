import { Redirect } from 'expo-router'
import { HOME } from '@/services/navigation'

export default function Index() {
  return <Redirect href={HOME} />
}
