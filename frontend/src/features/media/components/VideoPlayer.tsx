import { LINK_MINUTES } from '@offmarket/shared/media/limits'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, Text } from '@/components/ui'
import { messageOf } from '@/services/toast'
import { freshLink } from '../links'

// A little early, since the link was made before it reached this device.
const LINK_LIFE_MS = (LINK_MINUTES - 1) * 60_000

/** Plays at once. When the link runs out part-way, it takes a new one and goes on from there. */
export function VideoPlayer({ mediaId }: { mediaId: string }) {
  const player = useVideoPlayer(null)
  const [problem, setProblem] = useState<string>()
  const link = useRef({ madeAt: 0, resumeAt: 0, wanted: true })

  const load = useCallback(async () => {
    setProblem(undefined)
    try {
      const uri = await freshLink(mediaId)
      if (!link.current.wanted) return
      Object.assign(link.current, { madeAt: Date.now(), resumeAt: player.currentTime })
      await player.replaceAsync({ uri })
      player.play()
    } catch (error) {
      setProblem(messageOf(error))
    }
  }, [mediaId, player])

  useEffect(() => {
    const state = link.current
    state.wanted = true
    const subscription = player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay' && state.resumeAt > 0) {
        player.currentTime = state.resumeAt
        state.resumeAt = 0
      }
      if (status !== 'error' || state.madeAt === 0) return
      if (Date.now() - state.madeAt > LINK_LIFE_MS) void load()
      else setProblem('This video could not be played here.')
    })
    void load()
    return () => {
      state.wanted = false
      subscription.remove()
    }
  }, [player, load])

  return (
    <View className="flex-1">
      <VideoView
        player={player}
        nativeControls
        playsInline
        contentFit="contain"
        style={styles.video}
      />
      {problem ? (
        <View className="absolute inset-0 items-center justify-center gap-4 bg-scrim p-6">
          <Text tone="on-scrim" role="alert" className="text-center">
            {problem}
          </Text>
          <Button label="Try again" size="small" onPress={load} />
        </View>
      ) : null}
    </View>
  )
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } })
