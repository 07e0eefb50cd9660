import { View } from 'react-native'
import { Button, IconButton, IconTile, ProgressBar, Text } from '@/components/ui'
import { useOnline } from '@/services/network'
import { cancelUpload, retryUpload } from '../uploads/actions'
import { useActivity, type Activity, type Upload } from '../uploads/store'
import { MediaImage } from './MediaImage'

const STEP_WORDS: Record<NonNullable<Activity['step']>, string> = {
  shrinking: 'Making it smaller',
  sending: 'Uploading',
  checking: 'Finishing',
  retrying: 'Trying again',
  awaitingListing: 'Waiting for the listing to save',
  awaitingServer: 'Waiting for the server',
}

/** Where an upload stands, in words and as a share of the step under way. */
export function useUploadStatus({ id }: Upload) {
  const { step, fraction = 0, previewUri } = useActivity((all) => all[id]) ?? {}
  const online = useOnline()
  if (!online) return { words: 'Waiting for a connection', fraction: 0, previewUri, moving: false }
  const percent = fraction > 0 && step !== 'retrying' ? ` · ${Math.round(fraction * 100)}%` : ''
  return {
    words: step ? STEP_WORDS[step] + percent : 'Waiting',
    fraction: step === 'checking' ? 1 : fraction,
    previewUri,
    moving: step !== undefined && step !== 'awaitingListing' && step !== 'awaitingServer',
  }
}

export function UploadRow({ upload, onRemove }: { upload: Upload; onRemove?: () => void }) {
  const { id, kind, fileName, problem } = upload
  const { words, fraction, previewUri } = useUploadStatus(upload)
  return (
    <View className="flex-row items-center gap-3 py-3">
      {previewUri ? (
        <MediaImage uri={previewUri} className="h-11 w-11 rounded-field" />
      ) : (
        <IconTile
          name={problem ? 'circleAlert' : kind === 'video' ? 'video' : 'cloudUpload'}
          tone={problem ? 'bad' : 'accent'}
          size={44}
        />
      )}
      <View className="flex-1 gap-1">
        <Text variant="subtitle" numberOfLines={1}>
          {fileName}
        </Text>
        {problem ? (
          <Text variant="caption" tone="bad" role="alert">
            {problem.message}
          </Text>
        ) : (
          <>
            <ProgressBar label={`Upload of ${fileName}`} value={fraction} />
            <Text variant="caption">{words}</Text>
          </>
        )}
      </View>
      {problem?.type === 'failed' && (
        <Button
          label={`Retry ${fileName}`}
          text="Retry"
          kind="outline"
          size="small"
          onPress={() => retryUpload(id)}
        />
      )}
      <IconButton
        label={`${problem ? 'Remove' : 'Cancel'} ${fileName}`}
        icon="x"
        tone="muted"
        className="-mx-2"
        onPress={onRemove ?? (() => cancelUpload(id))}
      />
    </View>
  )
}
