const DAY = new Intl.DateTimeFormat('en-US', { dateStyle: 'medium' })

/** `Jan 6, 2027`, in the reader's time zone. */
export const formatDate = (time: string) => DAY.format(new Date(time))

const TIME = new Intl.DateTimeFormat('en-US', { timeStyle: 'short' })

export const formatTime = (time: string) => TIME.format(new Date(time))

const isToday = (time: string) => new Date(time).toDateString() === new Date().toDateString()

export const formatDay = (time: string) => (isToday(time) ? 'Today' : formatDate(time))

/** The time today, and the date before that. */
export const formatRecent = (time: string) => (isToday(time) ? formatTime(time) : formatDate(time))
