import {
  reportBody,
  reportConversation,
  type Conversation,
} from '@offmarket/shared/api/conversations'
import { Button, FormField, Sheet, useZodForm } from '@/components/ui'
import { useEndpointMutation } from '@/services/api'
import { toast } from '@/services/toast'

export function ReportSheet({
  conversation,
  onClose,
}: {
  conversation: Conversation
  onClose(): void
}) {
  const form = useZodForm(reportBody, { reason: '' })
  const report = useEndpointMutation(reportConversation, {
    form,
    onSuccess() {
      onClose()
      toast.success('Report sent')
    },
  })
  const send = form.handleSubmit((body) => report.mutate({ params: { id: conversation.id }, body }))
  return (
    <Sheet
      title={`Report ${conversation.investorName}`}
      description="The people who run this service will be able to read this conversation. The investor is not told, and can still write unless you block them."
      dirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label="Send report" loading={report.isPending} onPress={send} />}
    >
      <FormField control={form.control} name="reason" label="What went wrong?" multiline />
    </Sheet>
  )
}
