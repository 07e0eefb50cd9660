import { BadgeCheck, EyeOff, MessageCircle } from 'lucide-react'
import { Avatar } from '@/components'

const LONG_NAME = 24

const PROMISES = [
  { icon: EyeOff, text: 'Off the MLS' },
  { icon: BadgeCheck, text: 'Verified investors only' },
  { icon: MessageCircle, text: 'Direct chat' },
]

/** The head of the page. It names the seller, and nothing of any property. */
export function Invitation({ sellerName }: { sellerName: string }) {
  return (
    <div className="flex flex-col items-center gap-2 pb-2 pt-2 text-center">
      <Avatar name={sellerName} size={64} />
      <p className="mt-2 text-label uppercase tracking-label text-muted">
        A private invitation from
      </p>
      <h1 className={sellerName.length > LONG_NAME ? 'text-title' : 'text-display'}>
        {sellerName}
      </h1>
      <ul className="flex flex-wrap justify-center gap-x-3 gap-y-1 text-caption text-muted">
        {PROMISES.map(({ icon: Icon, text }) => (
          <li key={text} className="flex items-center gap-1">
            <Icon size={14} className="text-accent" /> {text}
          </li>
        ))}
      </ul>
    </div>
  )
}
