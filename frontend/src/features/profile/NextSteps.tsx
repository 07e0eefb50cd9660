import type { Seller } from '@offmarket/shared/api/people'
import { router } from 'expo-router'
import { ListRow, RowGroup, Section } from '@/components/ui'

const edit = () => router.push('/edit-profile')

const STEPS = [
  {
    icon: 'camera',
    title: 'Add a photo',
    subtitle: 'Your face or your logo',
    isDone: (seller: Seller) => seller.photoUrl !== null,
    onPress: edit,
  },
  {
    icon: 'pencil',
    title: 'Write a short bio',
    subtitle: 'What you sell and how you work',
    isDone: (seller: Seller) => seller.bio !== null,
    onPress: edit,
  },
  {
    icon: 'userPlus',
    title: 'Invite your buyers',
    subtitle: 'Bring the list that you already have',
    isDone: (seller: Seller) => seller.followerCount > 0,
    onPress: () => router.push('/followers/import'),
  },
] as const

/** What a new seller can do before the first review. Draws nothing once there is one. */
export function NextSteps({ seller }: { seller: Seller }) {
  const open = STEPS.filter(({ isDone }) => !isDone(seller))
  if (open.length === 0 || seller.reviewCount > 0) return null
  return (
    <Section title="Make a good first impression">
      <RowGroup>
        {open.map(({ icon, title, subtitle, onPress }) => (
          <ListRow key={title} icon={icon} title={title} subtitle={subtitle} onPress={onPress} />
        ))}
      </RowGroup>
    </Section>
  )
}
