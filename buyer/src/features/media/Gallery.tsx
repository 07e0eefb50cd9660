import type { InvestorMedia } from '@offmarket/shared/api/media'
import { ChevronLeft, ChevronRight } from 'lucide-react'
import { useRef, useState } from 'react'
import { Photo } from './Photo'
import { Video } from './Video'

const STEPS = [
  { by: -1, label: 'Previous photo', Icon: ChevronLeft, side: 'left-2' },
  { by: 1, label: 'Next photo', Icon: ChevronRight, side: 'right-2' },
]

/** Photos and videos, to swipe through. */
export function Gallery({ files }: { files: InvestorMedia[] }) {
  const strip = useRef<HTMLUListElement>(null)
  const [shown, setShown] = useState(0)
  if (files.length === 0) return null

  return (
    <section
      aria-label="Photos and videos"
      className="relative overflow-hidden rounded-card border border-outline"
    >
      <ul
        ref={strip}
        onScroll={({ currentTarget }) =>
          setShown(Math.round(currentTarget.scrollLeft / currentTarget.clientWidth))
        }
        className="flex snap-x snap-mandatory overflow-x-auto [scrollbar-width:none] motion-safe:scroll-smooth"
      >
        {files.map((file, index) => (
          <li key={file.id} className="aspect-[4/3] w-full shrink-0 snap-center overflow-hidden">
            {file.kind === 'video' ? (
              <Video file={file} />
            ) : (
              <Photo file={file} label={`Photo ${index + 1}`} />
            )}
          </li>
        ))}
      </ul>
      {STEPS.filter(({ by }) => files[shown + by]).map(({ by, label, Icon, side }) => (
        <button
          key={by}
          type="button"
          aria-label={label}
          onClick={() => strip.current?.scrollBy({ left: by * strip.current.clientWidth })}
          className={`absolute top-1/2 grid size-11 -translate-y-1/2 place-items-center rounded-full bg-scrim/60 text-on-scrim active:opacity-60 ${side}`}
        >
          <Icon size={22} />
        </button>
      ))}
      {files.length > 1 && (
        <p className="absolute right-2 top-2 rounded-full bg-scrim/70 px-2.5 py-1 font-mono text-label font-bold text-on-scrim">
          {Math.min(shown + 1, files.length)} / {files.length}
        </p>
      )}
    </section>
  )
}
