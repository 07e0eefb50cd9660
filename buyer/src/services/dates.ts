const DAY = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium' })

/** `Jan 6, 2027`, in the reader's time zone. */
export const formatDate = (time: string) => DAY.format(new Date(time))
