/** A tapped notice of a new message. It holds no text, since it passes through a vendor. */
export interface PushEvent {
  recipientId: string
  conversationId: string
}

export interface PushChannel {
  /** This device's token, or null when it cannot be reached. */
  register(): Promise<string | null>
  /** Returns the function that stops listening. */
  onReceive(handler: (event: PushEvent) => void): () => void
}

const handlers = new Set<(event: PushEvent) => void>()

/** There is no vendor, so events come only from `emit`. */
export const pushChannel: PushChannel & { emit(event: PushEvent): void } = {
  register: () => Promise.resolve(null),
  onReceive(handler) {
    handlers.add(handler)
    return () => void handlers.delete(handler)
  },
  emit: (event) => handlers.forEach((handler) => handler(event)),
}
