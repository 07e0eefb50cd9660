import { PALETTES } from '@offmarket/shared/design/colors'
import { create } from 'qrcode'
import { useMemo, useRef } from 'react'
import { Platform, View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { Button, Sheet } from '@/components/ui'
import { saveFile } from '@/services/sharing'
import { toast } from '@/services/toast'

/** Scanners need this many blank modules around the code. */
const QUIET_ZONE = 4
const SHOWN_SIZE = 264
// iOS draws at the shown size whatever the picture's, with two or three pixels to a point.
const SAVED_SIDE = Platform.OS === 'ios' ? SHOWN_SIZE : 1056
const SAVED_SIZE = { width: SAVED_SIDE, height: SAVED_SIDE }
// Dark on light in both schemes, since many scanners cannot read the reverse.
const { card: PAPER, heading: INK } = PALETTES.light

function drawingOf(url: string) {
  const { size, data } = create(url, { errorCorrectionLevel: 'M' }).modules
  const squares = [...data].map((dark, index) =>
    dark ? `M${(index % size) + QUIET_ZONE} ${Math.floor(index / size) + QUIET_ZONE}h1v1h-1z` : '',
  )
  return { side: size + 2 * QUIET_ZONE, path: squares.join('') }
}

export function QrSheet({ url, onClose }: { url: string; onClose: () => void }) {
  const svg = useRef<Svg>(null)
  const { side, path } = useMemo(() => drawingOf(url), [url])
  const save = () =>
    svg.current?.toDataURL((content) => {
      saveFile({ name: 'off-market-invite', kind: 'png', content }).catch((error: Error) =>
        toast.failure(error),
      )
    }, SAVED_SIZE)

  return (
    <Sheet
      title="QR code"
      description="Hold it up to a phone's camera, or save it for a flyer or a sign."
      onClose={onClose}
      footer={<Button label="Save image" icon="download" onPress={save} />}
    >
      <View
        accessible
        role="img"
        aria-label="QR code of the link"
        className="self-center overflow-hidden rounded-card"
      >
        <Svg ref={svg} width={SHOWN_SIZE} height={SHOWN_SIZE} viewBox={`0 0 ${side} ${side}`}>
          <Rect width={side} height={side} fill={PAPER} />
          <Path d={path} fill={INK} />
        </Svg>
      </View>
    </Sheet>
  )
}
