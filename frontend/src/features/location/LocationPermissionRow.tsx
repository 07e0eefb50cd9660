import { useEffect, useState } from 'react'
import { Linking, Platform } from 'react-native'
import { ListRow } from '@/components/ui'
import { useAppActive } from '@/services/appState'
import { locationPermission } from '@/services/location'

const STATUS_LABELS = {
  granted: 'Allowed',
  denied: 'Off',
  undetermined: 'Not asked yet',
  unknown: 'Unknown',
}

export function LocationPermissionRow() {
  const [status, setStatus] = useState<keyof typeof STATUS_LABELS>()
  const active = useAppActive()

  // The permission is changed outside the app, so it is read again on each return.
  useEffect(() => {
    if (active) locationPermission().then(setStatus, () => setStatus('unknown'))
  }, [active])

  const hasSystemSetting = Platform.OS !== 'web' && (status === 'granted' || status === 'denied')
  return (
    <ListRow
      icon="mapPin"
      title="Location"
      subtitle="Used only to pin a listing."
      value={status && STATUS_LABELS[status]}
      onPress={hasSystemSetting ? () => void Linking.openSettings() : undefined}
    />
  )
}
