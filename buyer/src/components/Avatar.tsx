import { initialsOf } from '@offmarket/shared/initials'

interface AvatarProps {
  name: string
  photoUrl?: string | null
  size?: number
}

export function Avatar({ name, photoUrl, size = 44 }: AvatarProps) {
  // The circle grows with large text, just enough to hold two letters.
  const across = `max(${size}px, 2em)`
  return (
    <span
      aria-hidden
      style={{ width: across, height: across, fontSize: size * 0.36 }}
      className="grid shrink-0 place-items-center overflow-hidden whitespace-nowrap rounded-full bg-accent/10 font-heading font-bold uppercase leading-none text-accent"
    >
      {photoUrl ? (
        <img src={photoUrl} alt="" className="size-full object-cover" />
      ) : (
        initialsOf(name)
      )}
    </span>
  )
}
