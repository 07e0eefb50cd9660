import { reportInvestorConversation } from '@offmarket/shared/api/conversations'
import { Flag } from 'lucide-react'
import { useState } from 'react'
import { Button, Dialog, IconButton, Notice, TextArea } from '@/components'
import { useEndpointMutation } from '@/services/api'
import { useSchemaForm } from '@/services/forms'

/** The form outlives its dialog, so that closing it loses nothing typed. */
export function ReportButton({ conversationId }: { conversationId: string }) {
  const [open, setOpen] = useState(false)
  const report = useEndpointMutation(reportInvestorConversation)
  const { form, field, onSubmit, isSubmitting, error } = useSchemaForm(
    reportInvestorConversation.body,
    { reason: '' },
    (body) => report.mutateAsync({ params: { id: conversationId }, body }),
  )
  function onClose() {
    setOpen(false)
    if (!report.isSuccess) return
    report.reset()
    form.reset()
  }
  const dialog = open && (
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
  return (
    <>
      <IconButton icon={Flag} label="Report" onClick={() => setOpen(true)} />
      {dialog}
    </>
  )
}
