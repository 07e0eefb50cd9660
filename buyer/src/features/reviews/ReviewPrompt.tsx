import type { InvestorConversation } from '@offmarket/shared/api/conversations'
import { getReviewChance, reviewFields, STARS, writeReview } from '@offmarket/shared/api/reviews'
import { Star } from 'lucide-react'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { Button, Dialog, Notice, TextArea } from '@/components'
import { useEndpoint, useEndpointMutation } from '@/services/api'
import { useSchemaForm } from '@/services/forms'

export function ReviewPrompt({ conversation }: { conversation: InvestorConversation }) {
  const { id, sellerId, sellerName, sellerDeleted } = conversation
  const chance = useEndpoint(getReviewChance, { params: { id } }, { staleTime: 0 }).data
  const [writing, setWriting] = useState(false)
  const post = useEndpointMutation(writeReview, { invalidates: ['reputation'] })
  const { form, field, onSubmit, isSubmitting, error } = useSchemaForm(
    reviewFields,
    { rating: 0, text: '' },
    (values) => post.mutateAsync({ body: { ...values, sellerId, listingId: chance?.listingId } }),
  )
  const rating = useController({ control: form.control, name: 'rating' })

  if (post.isSuccess) return <Notice tone="good">Your review is on their profile.</Notice>
  if (sellerDeleted || chance?.state !== 'open') return null
  return (
    <>
      <Button kind="ghost" small icon={Star} onClick={() => setWriting(true)}>
        Write a review
      </Button>
      {writing && (
        <Dialog title={`Review ${sellerName}`} onClose={() => setWriting(false)}>
          <form noValidate onSubmit={onSubmit} className="flex flex-col gap-4">
            <div role="radiogroup" aria-label="Rating" className="flex">
              {STARS.map((star) => (
                <label
                  key={star}
                  className="relative grid size-12 place-items-center rounded-field has-[:focus-visible]:outline"
                >
                  <input
                    type="radio"
                    name="rating"
                    aria-label={`${star} out of 5 stars`}
                    checked={star === rating.field.value}
                    onChange={() => rating.field.onChange(star)}
                    className="absolute inset-0 size-full cursor-pointer opacity-0"
                  />
                  <Star
                    size={30}
                    className={
                      star <= rating.field.value ? 'fill-caution text-caution' : 'text-muted'
                    }
                  />
                </label>
              ))}
            </div>
            <Notice tone="bad">{rating.fieldState.error?.message}</Notice>
            <TextArea
              label="Your review"
              hint="It shows on their profile with your name, and cannot be changed."
              {...field('text')}
            />
            <Notice tone="bad">{error}</Notice>
            <Button type="submit" busy={isSubmitting}>
              Post review
            </Button>
          </form>
        </Dialog>
      )}
    </>
  )
}
