import { reviewFields, STARS, writeReview } from '@offmarket/shared/api/reviews'
import { Star } from 'lucide-react'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { Button, Dialog, Notice, TextArea } from '@/components'
import { useEndpointMutation } from '@/services/api'
import { useSchemaForm } from '@/services/forms'

export const REVIEW_POSTED = 'Your review is on their profile.'

interface Reviewed {
  sellerId: string
  sellerName: string
  listingId: string | null | undefined
}

/** The form's values live with the caller, so that closing the dialog loses nothing typed. */
export function useReviewForm({ sellerId, sellerName, listingId }: Reviewed) {
  const [writing, setWriting] = useState(false)
  const onClose = () => setWriting(false)
  const post = useEndpointMutation(writeReview, { invalidates: ['listings'], onSuccess: onClose })
  const { form, field, onSubmit, isSubmitting, error } = useSchemaForm(
    reviewFields,
    { rating: 0, text: '' },
    (values) => post.mutateAsync({ body: { ...values, sellerId, listingId } }),
  )
  const rating = useController({ control: form.control, name: 'rating' })

  const dialog = writing && (
    <Dialog title="Write a review" onClose={onClose}>
      <form noValidate onSubmit={onSubmit} className="flex flex-col gap-4">
        <p>How was dealing with {sellerName}?</p>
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
                className={star <= rating.field.value ? 'fill-star text-star' : 'text-muted'}
              />
            </label>
          ))}
        </div>
        <Notice tone="bad">{rating.fieldState.error?.message}</Notice>
        <TextArea
          label="Your review"
          hint="It shows on their profile with your name and whether you confirmed a purchase. It cannot be changed."
          {...field('text')}
        />
        <Notice tone="bad">{error}</Notice>
        <Button type="submit" busy={isSubmitting}>
          Post review
        </Button>
      </form>
    </Dialog>
  )
  return { dialog, open: () => setWriting(true), posted: post.isSuccess }
}
