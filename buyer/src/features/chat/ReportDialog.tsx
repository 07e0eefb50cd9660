import { reportInvestorConversation } from '@offmarket/shared/api/conversations'
import { Button, Dialog, Notice, TextArea } from '@/components'
import { useEndpointMutation } from '@/services/api'
import { useSchemaForm } from '@/services/forms'

export function ReportDialog({
  conversationId,
  onClose,
}: {
  conversationId: string
  onClose(): void
}) {
  const report = useEndpointMutation(reportInvestorConversation)
  const { field, onSubmit, isSubmitting, error } = useSchemaForm(
    reportInvestorConversation.body,
    { reason: '' },
    (body) => report.mutateAsync({ params: { id: conversationId }, body }),
  )
  return (
    <Dialog title="Report this conversation" onClose={onClose}>
      {report.isSuccess ? (
        <Notice tone="good">Your report was sent. The seller is not told.</Notice>
      ) : (
        <form noValidate onSubmit={onSubmit} className="flex flex-col gap-4">
          <TextArea
            label="What went wrong?"
            hint="The people who run this service will be able to read the conversation."
            {...field('reason')}
          />
          <Notice tone="bad">{error}</Notice>
          <Button type="submit" busy={isSubmitting}>
            Send report
          </Button>
        </form>
      )}
    </Dialog>
  )
}
