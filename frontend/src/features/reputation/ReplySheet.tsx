import { replyToReview, type Review } from '@offmarket/shared/api/reviews'
import { Button, confirm, FormField, Sheet, Text, useZodForm } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'

export function ReplySheet({ review, onClose }: { review: Review; onClose(): void }) {
  const form = useZodForm(replyToReview.body, { reply: '' })
  const post = useEndpointMutation(replyToReview, {
    form,
    invalidates: ['reputation'],
    onSuccess: onClose,
  })
  const submit = form.handleSubmit(async (body) => {
    const sure = await confirm({
      title: 'Post this reply?',
      message: `“${body.reply}”\n\nIt cannot be changed or removed.`,
      confirmLabel: 'Post reply',
      cancelLabel: 'Keep editing',
    })
    if (sure) post.mutate({ params: { id: review.id }, body })
  })
  return (
    <Sheet
      title={`Reply to ${review.investorName}`}
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={<Button label="Preview reply" loading={post.isPending} onPress={submit} />}
    >
      <Text variant="small" tone="muted" numberOfLines={4}>
        “{review.text}”
      </Text>
      <FormField
        control={form.control}
        name="reply"
        label="Your reply"
        hint="You get one reply. Everyone who sees your profile can read it."
        multiline
      />
    </Sheet>
  )
}
