import { replyToReview, type Review } from '@offmarket/shared/api/reviews'
import { useState } from 'react'
import { Button, ButtonRow, FormField, Sheet, Text, useZodForm } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { toast } from '@/services/toast'
import { ReviewCard } from './ReviewCard'

export function ReplySheet({ review, onClose }: { review: Review; onClose(): void }) {
  const form = useZodForm(replyToReview.body, { reply: '' })
  const { isDirty, errors } = form.formState
  const [previewed, setPreviewed] = useState<string>()
  const post = useEndpointMutation(replyToReview, {
    form,
    onSuccess() {
      onClose()
      toast.success('Reply posted')
    },
  })

  if (previewed && !errors.reply) {
    return (
      <Sheet
        title="Post this reply?"
        description="Everyone who sees your profile can read it. It cannot be changed or removed."
        onClose={onClose}
        dirty
        footer={
          <ButtonRow>
            <Button
              kind="outline"
              label="Keep editing"
              text="Edit"
              icon="pencil"
              disabled={post.isPending}
              onPress={() => setPreviewed(undefined)}
            />
            <Button
              label="Post reply"
              className="grow"
              loading={post.isPending}
              onPress={() => post.mutate({ params: { id: review.id }, body: { reply: previewed } })}
            />
          </ButtonRow>
        }
      >
        <ReviewCard review={{ ...review, reply: previewed }} replyTitle="Your reply" />
      </Sheet>
    )
  }
  return (
    <Sheet
      title={`Reply to ${review.investorName}`}
      onClose={onClose}
      dirty={isDirty}
      footer={
        <Button
          label="Preview reply"
          onPress={form.handleSubmit(({ reply }) => setPreviewed(reply))}
        />
      }
    >
      <Text variant="small" tone="muted" numberOfLines={4}>
        “{review.text}”
      </Text>
      <FormField
        control={form.control}
        name="reply"
        label="Your reply"
        hint="You get one reply, and it is public. Leave out addresses and prices."
        onChangeText={() => setPreviewed(undefined)}
        multiline
      />
    </Sheet>
  )
}
