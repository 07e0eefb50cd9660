interface AvatarProps {
  name: string
  photoUrl?: string | null
  size?: number
}

export function Avatar({ name, photoUrl, size = 44 }: AvatarProps) {
  const initials = name.split(/\s+/, 2).map(([first]) => first)
  return (
    <span
      aria-hidden
      style={{ width: size, height: size, fontSize: size * 0.36 }}
      className="grid shrink-0 place-items-center overflow-hidden rounded-full bg-accent/10 font-heading font-bold uppercase text-accent"
    >
      {photoUrl ? (
        <img src={photoUrl} alt="" className="size-full object-cover" />
      ) : (
        initials.join('')
      )}
    </span>
  )
}
