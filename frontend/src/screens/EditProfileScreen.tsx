import { getMe } from '@offmarket/shared/api/accounts'
import type { Seller } from '@offmarket/shared/api/people'
import { View } from 'react-native'
import { Avatar, Button, ButtonRow, FieldError, QueryView, Screen } from '@/components/ui'
import { useProfilePhotoUpload } from '@/features/media'
import { ProfileForm } from '@/features/profile'
import { useEndpoint } from '@/services/api'

function PhotoField({ seller }: { seller: Seller }) {
  const photo = useProfilePhotoUpload()
  const url = photo.previewUri ?? seller.photoUrl
  return (
    <View className="items-center gap-3">
      <Avatar name={seller.displayName} photoUrl={url} size={88} />
      <ButtonRow>
        <Button
          kind="outline"
          size="small"
          icon="camera"
          label={url ? 'Change photo' : 'Add photo'}
          loading={photo.uploading}
          onPress={photo.choose}
        />
        {photo.retry && <Button kind="outline" size="small" label="Retry" onPress={photo.retry} />}
        {url ? (
          <Button kind="ghost" size="small" label="Remove photo" onPress={photo.remove} />
        ) : null}
      </ButtonRow>
      <FieldError message={photo.error} />
    </View>
  )
}

export function EditProfileScreen() {
  const me = useEndpoint(getMe)
  if (me.data) return <ProfileForm seller={me.data} photoField={<PhotoField seller={me.data} />} />
  return (
    <Screen title="Edit profile" backTo="/profile">
      <QueryView query={me}>{() => null}</QueryView>
    </Screen>
  )
}
