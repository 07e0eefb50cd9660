import { reportReview, type Review } from '@offmarket/shared/api/reviews'
import { Button, FormField, Sheet, useZodForm } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { toast } from '@/services/toast'

export function ReportReviewSheet({ review, onClose }: { review: Review; onClose(): void }) {
  const form = useZodForm(reportReview.body, { reason: '' })
  const report = useEndpointMutation(reportReview, {
    form,
    onSuccess() {
      toast.success('Review reported')
      onClose()
    },
  })
  return (
    <Sheet
      title="Report this review"
      description="For a review that is abusive, false or not about you. The people who run this service decide, and it stays on your profile unless they remove it."
      onClose={onClose}
      dirty={form.formState.isDirty}
      footer={
        <Button
          label="Send report"
          loading={report.isPending}
          onPress={form.handleSubmit((body) => report.mutate({ params: { id: review.id }, body }))}
        />
      }
    >
      <FormField control={form.control} name="reason" label="What is wrong with it?" multiline />
    </Sheet>
  )
}
