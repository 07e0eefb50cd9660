import { LogOut } from 'lucide-react'
import { useState } from 'react'
import { Button, Dialog } from '@/components'
import { useChatClient } from '@/services/live'
import { signOut } from '@/services/signOut'

export function SignOutButton() {
  const chat = useChatClient()
  const [unsent, setUnsent] = useState(0)
  const stay = () => setUnsent(0)

  function leave() {
    const waiting = chat?.store.getState().outbox.length
    if (waiting) setUnsent(waiting)
    else void signOut()
  }

  return (
    <>
      <Button kind="outline" icon={LogOut} onClick={leave} className="mt-2">
        Sign out
      </Button>
      {unsent > 0 && (
        <Dialog title="Sign out?" onClose={stay}>
          <p>
            {unsent === 1
              ? '1 message has not been sent. It waits'
              : `${unsent} messages have not been sent. They wait`}{' '}
            in this browser until you sign in here again.
          </p>
          <Button onClick={stay}>Stay signed in</Button>
          <Button kind="danger" onClick={() => void signOut()}>
            Sign out anyway
          </Button>
        </Dialog>
      )}
    </>
  )
}
